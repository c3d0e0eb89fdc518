import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from './CommandButton';
import { HeadsetText } from './HeadsetText';

interface PageCommandsProps {
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
}

export function PageCommands({ pageIndex, pageCount, onPageChange }: PageCommandsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CommandButton
        compact
        label={t('handsFree.commands.pageUp')}
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <HeadsetText testID="page-position" variant="detail" center>
        {t('handsFree.pagePosition', { page: pageIndex + 1, total: pageCount })}
      </HeadsetText>
      <CommandButton
        compact
        label={t('handsFree.commands.pageDown')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </>
  );
}
