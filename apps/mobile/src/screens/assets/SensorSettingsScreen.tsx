import { zodResolver } from '@hookform/resolvers/zod';
import { brokerAccountSchema, type BrokerAccount, type BrokerSetup } from '@nearhand/shared/assets';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { FormField } from '../../components/common/FormField';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useLive } from '../../hooks/useLive';
import { createBrokerSetupSource, saveBrokerAccount } from '../../services/assets/readings.api';

interface BrokerLoginSheetProps {
  setup: BrokerSetup;
  onSave: (account: BrokerAccount) => Promise<void>;
  onClose: () => void;
}

function BrokerLoginSheet({ setup, onSave, onClose }: BrokerLoginSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(brokerAccountSchema),
    defaultValues: { url: setup.url, username: setup.account?.username ?? '', password: '' },
  });
  const submit = useAction(() => handleSubmit(onSave)());
  return (
    <Sheet
      visible
      title={t('assets.broker.login')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button grow label={t('common.save')} busy={submit.busy} onPress={submit.run} />}
    >
      <AppText tone="secondary">{t('assets.broker.readOnlyHint')}</AppText>
      <FormField
        control={control}
        name="url"
        label={t('assets.broker.address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="username"
        label={t('assets.broker.username')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormField
        control={control}
        name="password"
        label={t('assets.broker.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
      />
    </Sheet>
  );
}

function BrokerSettings({ setup, onChanged }: { setup: BrokerSetup; onChanged: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'login' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { url, account, acceptsTokens } = setup;
  const loginText = account
    ? t('assets.broker.sharedLogin', { username: account.username, date: formatDate(account.updatedAt) })
    : t(acceptsTokens ? 'assets.broker.tokens' : 'assets.broker.noLogin');

  async function saveAccount(nextAccount: BrokerAccount | null): Promise<void> {
    await saveBrokerAccount(nextAccount);
    closeSheet();
    onChanged();
  }

  return (
    <Card testID="broker-settings">
      <ListRow icon="access-point" title={t('assets.broker.address')} detail={url} />
      <ListRow icon="key-outline" title={t('assets.broker.login')} detail={loginText} />
      <Button
        variant="tonal"
        label={t(account ? 'assets.broker.replaceLogin' : 'assets.broker.setLogin')}
        onPress={() => setOpenSheet('login')}
      />
      {account && (
        <Button
          variant="text"
          tone="error"
          label={t('assets.broker.removeLogin')}
          onPress={() => setOpenSheet('remove')}
        />
      )}
      {openSheet === 'login' && <BrokerLoginSheet setup={setup} onSave={saveAccount} onClose={closeSheet} />}
      <ConfirmSheet
        visible={openSheet === 'remove'}
        title={t('assets.broker.removeLogin')}
        message={t(acceptsTokens ? 'assets.broker.removeWithTokens' : 'assets.broker.removeWithoutTokens')}
        confirmLabel={t('assets.files.remove')}
        onConfirm={() => saveAccount(null)}
        onClose={closeSheet}
      />
    </Card>
  );
}

export function SensorSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const live = useLive(createBrokerSetupSource());
  return (
    <Screen title={t('assets.broker.title')} maxWidth={640}>
      <AppText tone="secondary">{t('assets.broker.intro')}</AppText>
      <AsyncContent live={live} skeletonCards={1}>
        {(setup) => <BrokerSettings setup={setup} onChanged={live.retry} />}
      </AsyncContent>
    </Screen>
  );
}
