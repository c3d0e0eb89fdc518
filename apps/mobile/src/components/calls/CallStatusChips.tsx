import { getJoinedFeeds } from '@nearhand/shared/calls';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { useConnection } from '../../hooks/offline/useConnection';
import { MAX_HEADER_TEXT_SCALE, radius, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { CallDuration } from './CallDuration';

interface StatusChipProps extends PropsWithChildren {
  label: string;
  icon?: IconName;
  tone?: Tone;
  testID: string;
}

/** `label` is truncated when space runs out; `children` follow it and are not. */
function StatusChip({ label, icon, tone, testID, children }: StatusChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      testID={testID}
      gap="xs"
      style={[styles.chip, { backgroundColor: tone ? colors[tone].fill : colors.stage.scrim }]}
    >
      {icon && <Icon name={icon} size={16} tone="onFill" />}
      <AppText
        maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
        variant="label"
        tone="onFill"
        numberOfLines={1}
        aria-live="polite"
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
    </Row>
  );
}

export function CallStatusChips(): ReactNode {
  const { t } = useTranslation();
  const { call, state, mainFeedId } = useCallMedia();
  const { online } = useConnection();
  const feeds = getJoinedFeeds(state);
  const joinNames = (userIds: string[]): string =>
    userIds.map((userId) => call.call.names[userId]).join(t('reach.listSeparator'));
  const getOtherIds = (status: string): string[] =>
    call.others.filter((other) => other.status === status).map(({ id }) => id);

  const ringingIds = getOtherIds('ringing');
  const recordingIds = state.peers.filter(({ recording }) => recording).map(({ userId }) => userId);
  const isReconnecting = state.peers.some(
    ({ joined, connectionState }) => joined && connectionState === 'reconnecting',
  );
  const isMainPeerMuted = state.peers.some(
    ({ userId, frameSize, microphone }) => userId === mainFeedId && frameSize && !microphone,
  );

  return (
    <>
      {call.phase === 'active' && (
        <StatusChip testID="call-timer" label={joinNames(getOtherIds('joined'))}>
          <AppText maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE} variant="label" tone="onFill">
            ·
          </AppText>
          <AppText
            maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            variant="label"
            tone="onFill"
            style={styles.duration}
          >
            <CallDuration />
          </AppText>
        </StatusChip>
      )}
      {ringingIds.length > 0 && (
        <StatusChip
          testID="call-ringing"
          icon="phone-ring"
          tone="primary"
          label={t('calls.status.ringingNames', { names: joinNames(ringingIds) })}
        />
      )}
      {!online && (
        <StatusChip
          testID="call-offline"
          icon="cloud-off-outline"
          tone="error"
          label={t('common.errors.noConnection')}
        />
      )}
      {isReconnecting && (
        <StatusChip
          testID="call-reconnecting"
          icon="sync"
          tone="warning"
          label={t('calls.status.reconnecting')}
        />
      )}
      {feeds.some(({ lowBandwidth }) => lowBandwidth !== 'off') && (
        <StatusChip
          testID="low-bandwidth-indicator"
          icon="signal-cellular-1"
          tone="warning"
          label={t('calls.actions.lowBandwidth')}
        />
      )}
      {feeds.some(({ stillsOnly }) => stillsOnly) && (
        <StatusChip
          testID="stills-indicator"
          icon="image-multiple"
          tone="warning"
          label={t('calls.actions.stills')}
        />
      )}
      {feeds.some(({ recording }) => recording) && (
        <StatusChip
          testID="recording-indicator"
          icon="record-circle"
          tone="error"
          label={
            recordingIds.length > 0
              ? t('calls.status.recordingBy', { names: joinNames(recordingIds) })
              : t('calls.status.recording')
          }
        />
      )}
      {isMainPeerMuted && (
        <StatusChip testID="main-feed-muted" icon="microphone-off" label={t('calls.status.muted')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.chip,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
  duration: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
