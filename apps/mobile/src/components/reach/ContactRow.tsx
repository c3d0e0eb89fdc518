import type { Contact } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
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
  const lines = [[roleText, skillsText], presence === 'offline' ? [lastSeenText, offlineHint] : []];
  return (
    <PersonRow
      {...row}
      name={user.name}
      details={lines.map((parts) => parts.filter(Boolean).join(' · '))}
      trailing={<PresenceBadge presence={presence} />}
    />
  );
}
