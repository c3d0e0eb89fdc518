import { joinLabels } from '@nearhand/shared/instructions';
import type { Contact } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { PersonRow } from './PersonRow';
import { PresenceBadge } from './PresenceBadge';

interface ContactRowProps {
  contact: Contact;
  /** Appended to the last-seen time of an offline contact. */
  offlineHint?: string;
  onPress: () => unknown;
  testID?: string;
}

export function ContactRow({
  contact: { user, presence, lastSeen },
  offlineHint,
  ...row
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const skillsText = user.skills.join(t('reach.listSeparator'));
  const roleText = user.role === 'expert' && skillsText ? '' : t(`common.roles.${user.role}`);
  const lastSeenText =
    lastSeen === null
      ? t('reach.presence.neverSeen')
      : t('reach.presence.lastSeen', { age: formatRelativeTime(lastSeen) });
  return (
    <PersonRow
      {...row}
      name={user.name}
      details={presence === 'offline' ? [joinLabels(lastSeenText, offlineHint)] : []}
    >
      <Row wrap style={styles.status}>
        <PresenceBadge presence={presence} />
        <AppText variant="detail" tone="secondary" numberOfLines={2} style={styles.skills}>
          {joinLabels(roleText, skillsText)}
        </AppText>
      </Row>
    </PersonRow>
  );
}

const styles = StyleSheet.create({
  status: { rowGap: 2 },
  skills: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
