import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/navigation-ref';
import { useGoBack } from '../../navigation/useGoBack';
import { CommandButton } from './CommandButton';

export function BackCommand(): ReactNode {
  const { t } = useTranslation();
  return <CommandButton label={t('handsFree.commands.back')} onPress={useGoBack()} />;
}

export function HomeCommand({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <CommandButton
      compact={compact}
      label={t('handsFree.commands.goHome')}
      onPress={() => openTab('Assets')}
    />
  );
}
