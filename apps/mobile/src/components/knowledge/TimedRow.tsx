import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, touchTarget } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { EditButton } from './EditButton';

interface TimedRowProps extends PropsWithChildren {
  startSec: number;
  /** Whether playback is within this row's time range. */
  isActive: boolean;
  editName: string;
  onSeek: (positionSec: number) => void;
  onEdit: () => void;
  testID: string;
}

/** A chapter or a transcript line. Pressing it seeks to `startSec`. */
export function TimedRow({
  startSec,
  isActive,
  editName,
  onSeek,
  onEdit,
  testID,
  children,
}: TimedRowProps): ReactNode {
  const { formatDuration } = useFormatters();
  return (
    <Card testID={testID} selected={isActive} style={styles.card}>
      <Touchable testID="seek" onPress={() => onSeek(startSec)} style={styles.target}>
        <AppText bold tone="primary" style={styles.time}>
          {formatDuration(startSec)}
        </AppText>
        {children}
      </Touchable>
      <EditButton name={editName} onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.normal,
    padding: spacing.sm,
  },
  time: { minWidth: 38, marginStart: spacing.xs },
});
