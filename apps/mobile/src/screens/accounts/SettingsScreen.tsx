import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppearanceCard } from '../../components/accounts/AppearanceCard';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useUnsentCount } from '../../hooks/offline/useUnsentCount';
import { useMember } from '../../hooks/useMember';
import { usePreferences } from '../../hooks/usePreferences';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const [preferences, change] = usePreferences();
  const unsent = useUnsentCount();
  const signOut = useSignOut();
  const [leaving, setLeaving] = useState(false);

  return (
    <Screen title={t('accounts.settings.title')} maxWidth={760}>
      <Card>
        <ListRow
          leading={<Avatar name={member.name} size={56} />}
          title={member.name}
          detail={member.email}
        />
      </Card>
      <Card title={t('accounts.settings.inTheField')}>
        <SwitchRow
          testID="setting-hands-free"
          icon="microphone-outline"
          label={t('accounts.settings.handsFree')}
          hint={t('accounts.settings.handsFreeHint')}
          value={preferences.handsFree}
          onChange={(handsFree) => change({ handsFree })}
        />
        <SwitchRow
          testID="setting-low-bandwidth"
          icon="signal-cellular-1"
          label={t('accounts.settings.lowBandwidth')}
          hint={t('accounts.settings.lowBandwidthHint')}
          value={preferences.lowBandwidth}
          onChange={(lowBandwidth) => change({ lowBandwidth })}
        />
        <SwitchRow
          testID="setting-location"
          icon="map-marker-outline"
          label={t('accounts.settings.shareLocation')}
          hint={t('accounts.settings.shareLocationHint')}
          value={preferences.shareLocation}
          onChange={(shareLocation) => change({ shareLocation })}
        />
      </Card>
      <AppearanceCard />
      <Button
        testID="sign-out"
        variant="tonal"
        tone="error"
        icon="logout"
        label={t('accounts.signOut.action')}
        onPress={() => setLeaving(true)}
      />
      <ConfirmSheet
        visible={leaving}
        title={t('accounts.signOut.title')}
        message={t('accounts.signOut.message')}
        confirmLabel={t('accounts.signOut.action')}
        onConfirm={signOut}
        onClose={() => setLeaving(false)}
      >
        {unsent > 0 && (
          <Notice
            testID="unsent-warning"
            tone="warning"
            icon="cloud-upload-outline"
            text={t('accounts.signOut.unsent', { waiting: unsent })}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
