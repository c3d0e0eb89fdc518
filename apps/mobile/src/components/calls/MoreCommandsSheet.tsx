import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallCommand } from '../../hooks/calls/useCallCommands';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { makeStyles, radius, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { ZoomStepper } from './ZoomStepper';

interface MoreCommandsSheetProps {
  visible: boolean;
  commands: CallCommand[];
  onClose: () => void;
}

export function MoreCommandsSheet({ visible, commands, onClose }: MoreCommandsSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, controls } = useCallMedia();
  const { zoom } = state.self;

  return (
    <Sheet
      dialog
      testID="call-more-sheet"
      visible={visible}
      title={t('calls.actions.more')}
      onClose={onClose}
    >
      <View style={styles.grid}>
        {commands.map(({ id, icon, label, isActive, disabled, count = 0, onPress }) => (
          <Touchable
            key={id}
            testID={`call-${id}`}
            disabled={disabled}
            style={[styles.tile, isActive && styles.activeTile]}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon name={icon} size={26} tone={isActive ? 'onFill' : 'primary'} />
            <AppText variant="label" tone={isActive ? 'onFill' : 'default'} center>
              {label}
            </AppText>
            <CountBadge count={count} style={styles.count} />
          </Touchable>
        ))}
      </View>
      {zoom && (
        <ListRow
          icon="magnify-plus"
          title={t('calls.control.scopes.zoom')}
          trailing={<ZoomStepper zoom={zoom} onChange={controls.setZoom} />}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: textScale > 1.3 ? '45%' : '30%',
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.primary.tint,
  },
  activeTile: { backgroundColor: colors.primary.fill },
  count: { position: 'absolute', top: spacing.sm, end: spacing.sm },
}));
