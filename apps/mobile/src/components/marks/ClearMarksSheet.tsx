import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface ClearMarksSheetProps {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ClearMarksSheet(props: ClearMarksSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('marks.clearSheet.title')}
      message={t('marks.clearSheet.message')}
      confirmLabel={t('marks.clear')}
    />
  );
}
