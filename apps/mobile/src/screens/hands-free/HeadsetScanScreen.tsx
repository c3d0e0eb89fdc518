import type { Translate } from '@nearhand/shared/i18n';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScannerHandle } from '../../components/assets/scanner.types';
import { AssetChoices } from '../../components/hands-free/AssetChoices';
import { CommandButton } from '../../components/hands-free/CommandButton';
import { HeadsetBanner } from '../../components/hands-free/HeadsetBanner';
import { HeadsetScreen } from '../../components/hands-free/HeadsetScreen';
import { HeadsetTextField } from '../../components/hands-free/HeadsetTextField';
import { BackCommand } from '../../components/hands-free/NavigationCommands';
import { Viewfinder } from '../../components/hands-free/Viewfinder';
import { useScanLookup, type ScanState } from '../../hooks/assets/useScanLookup';

function describeScanState(t: Translate, state: ScanState): string | null {
  if (state.kind === 'failed') return state.message;
  if (state.kind !== 'unmatched') return state.kind === 'searching' ? t('assets.scan.searching') : null;
  const { tag } = state.plate;
  if (state.candidates.length > 0) return t('assets.scan.choice.title');
  if (tag === null) return t('assets.scan.noTag.message');
  return t(state.verified ? 'assets.scan.unknown.message' : 'assets.scan.unverified.message', { tag });
}

export function HeadsetScanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const camera = useRef<ScannerHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);
  const { state, lookUpCode, lookUpText, lookUpPhoto, reset } = useScanLookup(({ id }) =>
    navigation.navigate('AssetDetail', { assetId: id }),
  );
  const message = describeScanState(t, state);
  const candidates = state.kind === 'unmatched' ? state.candidates : [];
  const hasCandidates = candidates.length > 0;

  const commands = (
    <>
      <BackCommand />
      {capabilities?.hasTorch && !hasCandidates && (
        <CommandButton
          label={t('handsFree.commands.flashlight')}
          onPress={() => setIsTorchEnabled(!isTorchEnabled)}
        />
      )}
      {capabilities && !hasCandidates && (
        <CommandButton
          label={t('handsFree.commands.readLabel')}
          onPress={() => camera.current && lookUpPhoto(camera.current.takePhoto)}
        />
      )}
      {state.kind !== 'idle' && <CommandButton label={t('handsFree.commands.scanAgain')} onPress={reset} />}
    </>
  );
  return (
    <HeadsetScreen testID="headset-scan" title={t('assets.scan.hint')} commands={commands}>
      <HeadsetTextField
        label={t('assets.scan.typeTag')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={({ nativeEvent }) => lookUpText(nativeEvent.text)}
      />
      {message !== null && (
        <HeadsetBanner
          icon="barcode-scan"
          tone={state.kind === 'searching' ? 'primary' : 'warning'}
          text={message}
        />
      )}
      {hasCandidates ? (
        <AssetChoices assets={candidates} />
      ) : (
        <Viewfinder
          ref={camera}
          torchEnabled={isTorchEnabled}
          onCode={lookUpCode}
          onReady={setCapabilities}
        />
      )}
    </HeadsetScreen>
  );
}
