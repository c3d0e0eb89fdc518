import { toWesternDigits } from '@nearhand/shared/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, MAX_HEADER_TEXT_SCALE, radius, spacing, touchTarget } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { StageButton } from './StageButton';

interface PageControlsProps {
  page: number;
  pageCount: number;
  onPageChange: (page: number) => void;
}

function GoToPageSheet({
  pageCount,
  onPageChange,
  onClose,
}: Omit<PageControlsProps, 'page'> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitPage(): void {
    const page = Number(toWesternDigits(text));
    if (!Number.isInteger(page) || page < 1 || page > pageCount) return setIsInvalid(true);
    onPageChange(page);
    onClose();
  }

  return (
    <Sheet
      dialog
      visible
      title={t('marks.pages.goTo')}
      onClose={onClose}
      footer={<Button grow label={t('marks.pages.go')} onPress={submitPage} />}
    >
      <TextField
        autoFocus
        testID="page-number"
        label={t('marks.pages.number')}
        keyboardType="number-pad"
        value={text}
        error={isInvalid ? t('marks.pages.range', { pageCount }) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitPage}
      />
    </Sheet>
  );
}

export function PageControls({ page, pageCount, onPageChange }: PageControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <StageButton
        testID="previous-page"
        icon="chevron-left"
        label={t('marks.pages.previous')}
        disabled={page <= 1}
        onPress={() => onPageChange(page - 1)}
      />
      <Touchable
        testID="current-page"
        accessibilityHint={t('marks.pages.goTo')}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          variant="label"
          tone="onFill"
          style={styles.label}
        >
          {t('marks.pages.position', { page, pageCount })}
        </AppText>
      </Touchable>
      <StageButton
        testID="next-page"
        icon="chevron-right"
        label={t('marks.pages.next')}
        disabled={page >= pageCount}
        onPress={() => onPageChange(page + 1)}
      />
      {isSheetOpen && (
        <GoToPageSheet
          pageCount={pageCount}
          onPageChange={onPageChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { minHeight: touchTarget.normal, justifyContent: 'center' },
  label: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: colors.stage.control,
  },
}));
