import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallMarks } from '../../hooks/marks/useCallMarks';
import { useObservableSelector } from '../../hooks/marks/useObservable';
import { useDebounced } from '../../hooks/useDebounced';
import { makeStyles, radius, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A mark that is lost for a few frames does not change the chip. */
const HIDDEN_DEBOUNCE_MS = 400;

interface StatusChipProps {
  testID: string;
  icon: IconName;
  tone: Tone;
  label: string;
  action?: { label: string; onPress: () => void };
}

function StatusChip({ testID, icon, tone, label, action }: StatusChipProps): ReactNode {
  const styles = useStyles();
  const style = [styles.chip, { backgroundColor: useTheme().colors[tone].fill }];
  const content = (
    <>
      <Icon name={icon} size={16} tone="onFill" />
      <AppText variant="label" tone="onFill" style={styles.label}>
        {label}
        {action && ' · '}
        {action && (
          <AppText bold variant="label" tone="onFill" style={styles.action}>
            {action.label}
          </AppText>
        )}
      </AppText>
    </>
  );
  if (!action) {
    return (
      <View testID={testID} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable testID={testID} hitSlop={spacing.md} style={style} onPress={action.onPress}>
      {content}
    </Touchable>
  );
}

/** Says whether marks are tracked, hidden or on a frozen frame, and offers the frame of a hidden mark. */
export function AnnotationStatus(): ReactNode {
  const { t } = useTranslation();
  const { callMarks, annotator } = useCallMarks();
  const isFrozen = useObservableSelector(annotator.scene, (scene) => scene.isFrozen);
  const hasConfirmedMarks = useObservableSelector(annotator.scene, (scene) => scene.confirmed.length > 0);
  const hiddenFrameId = useDebounced(
    useObservableSelector(annotator.scene, (scene) => scene.hidden.at(-1)?.frameCaptureId),
    HIDDEN_DEBOUNCE_MS,
  );

  if (isFrozen) {
    const action = { label: t('marks.resume'), onPress: () => callMarks.view.setFrozenFrame(null) };
    return (
      <StatusChip
        testID="marks-frozen"
        icon="pause"
        tone="primary"
        label={t('marks.status.frozen')}
        action={action}
      />
    );
  }
  if (hiddenFrameId) {
    const action = {
      label: t('marks.status.showFrame'),
      onPress: () => callMarks.view.setFrozenFrame(hiddenFrameId),
    };
    return (
      <StatusChip
        testID="marks-hidden"
        icon="eye-off-outline"
        tone="warning"
        label={t('marks.status.hidden')}
        action={action}
      />
    );
  }
  return hasConfirmedMarks ? (
    <StatusChip testID="marks-pinned" icon="pin" tone="success" label={t('marks.status.pinned')} />
  ) : null;
}

const useStyles = makeStyles(() => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
  action: { textDecorationLine: 'underline' },
}));
