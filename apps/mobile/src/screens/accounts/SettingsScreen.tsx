import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppearanceCard } from '../../components/accounts/AppearanceCard';
import { ProfileCard } from '../../components/accounts/ProfileCard';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useMember } from '../../hooks/useMember';
import { usePreferences } from '../../hooks/usePreferences';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const [preferences, updatePreferences] = usePreferences();

  return (
    <Screen title={t('accounts.settings.title')} maxWidth={760}>
      <ProfileCard />
      {role === 'admin' && (
        <Card title={t('accounts.settings.administration')}>
          <ListRow
            testID="open-users"
            icon="account-group-outline"
            title={t('accounts.users.title')}
            detail={t('accounts.users.hint')}
            onPress={() => navigation.navigate('Users')}
          />
          <ListRow
            testID="open-sensor-settings"
            icon="access-point"
            title={t('assets.broker.title')}
            detail={t('assets.broker.hint')}
            onPress={() => navigation.navigate('SensorSettings')}
          />
          <ListRow
            testID="open-audit-log"
            icon="history"
            title={t('accounts.auditLog.title')}
            detail={t('accounts.auditLog.hint')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </Card>
      )}
      <Card title={t('accounts.settings.inTheField')}>
        <SwitchRow
          testID="setting-hands-free"
          icon="microphone-outline"
          label={t('accounts.settings.handsFree')}
          hint={t('accounts.settings.handsFreeHint')}
          value={preferences.handsFree}
          onChange={(handsFree) => updatePreferences({ handsFree })}
        />
        <SwitchRow
          testID="setting-low-bandwidth"
          icon="signal-cellular-1"
          label={t('accounts.settings.lowBandwidth')}
          hint={t('accounts.settings.lowBandwidthHint')}
          value={preferences.lowBandwidth}
          onChange={(lowBandwidth) => updatePreferences({ lowBandwidth })}
        />
        <SwitchRow
          testID="setting-location"
          icon="map-marker-outline"
          label={t('accounts.settings.shareLocation')}
          hint={t('accounts.settings.shareLocationHint')}
          value={preferences.shareLocation}
          onChange={(shareLocation) => updatePreferences({ shareLocation })}
        />
        <ListRow
          testID="settings-outbox"
          icon="cloud-sync-outline"
          title={t('offline.outbox.title')}
          detail={t('accounts.settings.offlineHint')}
          onPress={() => navigation.navigate('Outbox')}
        />
      </Card>
      <AppearanceCard />
      <SignOutButton />
    </Screen>
  );
}
