import type { CurrentCall } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { updateParty } from '../../services/reach/calls.api';
import { makeStyles, spacing, touchTarget } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

/** Transfers the user's call from another device to this one. */
export function TransferCallBar({ current: { call, deviceId } }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const member = useMember();
  const transferCall = useAction(() => updateParty(member, call.id, { deviceId }));
  return (
    <Touchable
      testID="transfer-call"
      onPress={transferCall.run}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Row style={styles.content}>
        <Icon name="phone-in-talk" tone="onFill" />
        <AppText bold tone="onFill" style={styles.label}>
          {t('reach.transferCall')}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.success.fill },
  content: { justifyContent: 'center', minHeight: touchTarget.normal, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
}));
