import { EMPTY_ASSET_FIELDS, type AssetFields, type PlateReading } from '@nearhand/shared/assets';
import { isEditor } from '@nearhand/shared/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AssetFormSheet } from '../../components/assets/AssetFormSheet';
import { ScanResultCard } from '../../components/assets/ScanResultCard';
import { ScanViewfinder } from '../../components/assets/ScanViewfinder';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { PermissionBanner } from '../../components/offline/PermissionBanner';
import { useScanLookup } from '../../hooks/assets/useScanLookup';
import { usePermission } from '../../hooks/offline/usePermission';
import { useMember } from '../../hooks/useMember';

function toAssetFields({ tag, fields }: PlateReading): AssetFields {
  return { ...EMPTY_ASSET_FIELDS, tag: tag ?? '', nameplate: { ...EMPTY_ASSET_FIELDS.nameplate, ...fields } };
}

function ManualTagEntry({
  busy,
  onSubmit,
}: {
  busy: boolean;
  onSubmit: (tag: string) => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function submitTag(): void {
    if (!text.trim()) return;
    Keyboard.dismiss();
    onSubmit(text);
  }

  return (
    <Row style={styles.entry}>
      <TextField
        testID="scan-tag"
        label={t('assets.scan.typeTag')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTag}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.entryField}
      />
      <Button
        testID="scan-find"
        label={t('assets.scan.find')}
        busy={busy}
        disabled={!text.trim()}
        onPress={submitTag}
      />
    </Row>
  );
}

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const canCreate = isEditor(useMember().role);
  const { status: permission, requestPermission } = usePermission('camera');
  const [newAsset, setNewAsset] = useState<AssetFields | null>(null);
  const { state, lookUpCode, lookUpText, lookUpPhoto, reset } = useScanLookup(({ id }) => openAsset(id));
  const isSearching = state.kind === 'searching';

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  function openAsset(assetId: string): void {
    selectionAsync().catch(console.warn);
    navigation.navigate('AssetDetail', { assetId });
  }

  return (
    <Screen
      testID="scan-screen"
      title={t('assets.scan.title')}
      maxWidth={640}
      footer={<ManualTagEntry busy={isSearching} onSubmit={lookUpText} />}
    >
      <PermissionBanner kind="camera" />
      {state.kind === 'failed' && (
        <Notice
          tone="error"
          text={state.message}
          action={<Button variant="text" label={t('assets.scan.again')} onPress={reset} />}
        />
      )}
      {state.kind === 'unmatched' && (
        <ScanResultCard
          scan={state}
          onSelect={({ id }) => openAsset(id)}
          onCreate={canCreate ? () => setNewAsset(toAssetFields(state.plate)) : undefined}
          onDismiss={reset}
        />
      )}
      {permission === 'granted' && isFocused && (
        <ScanViewfinder
          busy={isSearching}
          onCode={newAsset ? undefined : lookUpCode}
          onReadText={lookUpPhoto}
        />
      )}
      {permission === 'denied' && state.kind !== 'unmatched' && (
        <EmptyState
          icon="keyboard-outline"
          title={t('assets.scan.manualTitle')}
          message={t('assets.scan.manualMessage')}
        />
      )}
      {newAsset && <AssetFormSheet source={newAsset} onSaved={openAsset} onClose={() => setNewAsset(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { flex: 1, alignItems: 'flex-end' }, entryField: { flex: 1 } });
