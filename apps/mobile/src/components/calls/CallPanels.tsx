import type { Call } from '@nearhand/shared/reach';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CallPanel } from '../../hooks/calls/useCallCommands';
import { useCaptures } from '../../hooks/offline/useCaptures';
import { makeStyles, spacing } from '../../theme';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { Sheet } from '../common/Sheet';
import { CallCaptures } from './CallCaptures';
import { CallChat } from './CallChat';
import { JobPanel } from './JobPanel';
import { RemoteControlPanel } from './RemoteControlPanel';

const WIDE_HEADER_HEIGHT = 52;

/** Memoised, because the call screen renders on every media state change. */
const PanelContent = memo(function PanelContent({
  call,
  panel,
}: {
  call: Call;
  panel: CallPanel;
}): ReactNode {
  const { t } = useTranslation();
  switch (panel) {
    case 'job':
      return <JobPanel call={call} />;
    case 'chat':
      return <CallChat callId={call.id} />;
    case 'control':
      return <RemoteControlPanel />;
    case 'captures':
      return (
        <Card>
          <CallCaptures callId={call.id} emptyText={t('calls.capture.empty')} />
        </Card>
      );
  }
});

interface CallSidePanelProps {
  call: Call;
  panel: CallPanel;
  unreadCount: number;
  onChange: (panel: CallPanel) => void;
}

/** The panels as tabs beside the video, on a wide screen. */
export function CallSidePanel({ call, panel, unreadCount, onChange }: CallSidePanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const captureCount = useCaptures({ callId: call.id }).data?.length ?? 0;
  const buildTab = (value: CallPanel, count = 0): { value: CallPanel; label: string } => ({
    value,
    label: t(`calls.panels.${value}`) + (count > 0 ? ` (${count})` : ''),
  });
  // False on the first render, so that the video and its controls appear before the panel's content.
  const isMounted = useDeferredValue(true, false);
  const content = isMounted && <PanelContent call={call} panel={panel} />;

  return (
    <KeyboardAvoidingView
      testID="call-side-panel"
      behavior="padding"
      keyboardVerticalOffset={insets.top + WIDE_HEADER_HEIGHT}
      style={styles.sidePanel}
    >
      <View style={styles.tabs}>
        <ChipGroup
          label={t('calls.panels.label')}
          options={[
            buildTab('job'),
            buildTab('chat', unreadCount),
            buildTab('captures', captureCount),
            buildTab('control'),
          ]}
          value={panel}
          onChange={onChange}
        />
      </View>
      {panel === 'chat' ? (
        <View style={[styles.content, styles.fill, { marginBottom: insets.bottom }]}>{content}</View>
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {content}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

/** One panel as a drawer over the video, on a phone. */
export function CallPanelSheet({
  call,
  panel,
  onClose,
}: {
  call: Call;
  panel: CallPanel;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      testID="call-panel-sheet"
      title={t(`calls.panels.${panel}`)}
      scroll={panel !== 'chat'}
      onClose={onClose}
    >
      <PanelContent call={call} panel={panel} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sidePanel: { width: 372, backgroundColor: colors.page },
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  fill: { flex: 1 },
}));
