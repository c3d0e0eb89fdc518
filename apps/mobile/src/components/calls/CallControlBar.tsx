import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useCallCommands,
  type CallCommand,
  type CallCommandOptions,
} from '../../hooks/calls/useCallCommands';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useAction } from '../../hooks/useAction';
import { makeStyles, spacing, useTheme } from '../../theme';
import { CallButton } from './CallButton';
import { MoreCommandsSheet } from './MoreCommandsSheet';

const COMPACT_BAR_IDS = ['mute', 'annotate', 'photo'];
const FULL_BAR_IDS = [
  ...COMPACT_BAR_IDS,
  'camera',
  'whiteboard',
  'share',
  'record',
  'control',
  'low-bandwidth',
  'add',
];
/** The window width, at normal text size, that fits the full bar beside the side panel. */
const FULL_BAR_MIN_WIDTH = 1240;

/** The commands that fit, then More with the rest, then End. */
export function CallControlBar(options: CallCommandOptions): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { textScale } = useTheme();
  const commands = useCallCommands(options);
  const leave = useAction(useCallActions().leaveCall);
  const [isMoreOpen, setIsMoreOpen] = useState(false);

  const barIds = width >= FULL_BAR_MIN_WIDTH * textScale ? FULL_BAR_IDS : COMPACT_BAR_IDS;
  const overflowCommands = commands.filter(({ id }) => !barIds.includes(id));
  const barCommands: CallCommand[] = [
    ...commands.filter(({ id }) => barIds.includes(id)),
    {
      id: 'more',
      icon: 'dots-horizontal',
      label: t('calls.actions.more'),
      count: overflowCommands.reduce((sum, { count = 0 }) => sum + count, 0),
      onPress: () => setIsMoreOpen(true),
    },
    {
      id: 'end',
      icon: 'phone-hangup',
      label: t('calls.actions.end'),
      isDestructive: true,
      onPress: leave.run,
    },
  ];

  return (
    <View
      style={[styles.bar, options.isWide && styles.wideBar, { paddingBottom: spacing.md + insets.bottom }]}
    >
      {barCommands.map((command) => (
        <CallButton key={command.id} command={command} />
      ))}
      <MoreCommandsSheet
        visible={isMoreOpen}
        commands={overflowCommands}
        onClose={() => setIsMoreOpen(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    backgroundColor: colors.stage.bar,
  },
  wideBar: { justifyContent: 'center', gap: spacing.lg },
}));
