import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { touchTarget, useTheme } from '../../theme';
import { StageButton } from './StageButton';

export function AddFileButton({ busy, onPress }: { busy: boolean; onPress: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (busy)
    return (
      <ActivityIndicator
        aria-label={t('marks.board.uploading')}
        color={colors.stage.text}
        style={styles.spinner}
      />
    );
  return (
    <StageButton
      testID="add-board-file"
      icon="file-plus-outline"
      label={t('marks.board.addFile')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: touchTarget.normal, height: touchTarget.normal } });
