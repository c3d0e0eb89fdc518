import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/accounts/AuthLayout';

export function NotConfiguredScreen({ setting }: { setting: string }): ReactNode {
  const { t } = useTranslation();
  return <AuthLayout title={t('common.appName')} subtitle={t('common.errors.notSetUp', { setting })} />;
}
