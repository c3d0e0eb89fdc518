import type { Asset } from '@nearhand/shared/assets';
import { describeRun, joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetChoices } from '../../components/hands-free/AssetChoices';
import { CommandButton } from '../../components/hands-free/CommandButton';
import { HeadsetBanner } from '../../components/hands-free/HeadsetBanner';
import { HeadsetContent } from '../../components/hands-free/HeadsetContent';
import { HeadsetMessage } from '../../components/hands-free/HeadsetMessage';
import { HeadsetScreen } from '../../components/hands-free/HeadsetScreen';
import { VoiceFailureBanner } from '../../components/hands-free/VoiceFailureBanner';
import { useAssetSearch } from '../../hooks/assets/useAssetSearch';
import { useRecentAssets } from '../../hooks/assets/useRecentAssets';
import { useOpenRuns } from '../../hooks/instructions/useOpenRuns';
import { useMember } from '../../hooks/useMember';
import type { Paged } from '../../hooks/usePaged';
import { usePreferences } from '../../hooks/usePreferences';

/** All assets, starting with the recently viewed ones. */
function useHomeAssets(): Paged<Asset> {
  const allAssets = useAssetSearch('');
  const recentAssets = useRecentAssets().data ?? [];
  if (recentAssets.length === 0) return allAssets;
  const otherAssets = (allAssets.data ?? []).filter(
    (asset) => !recentAssets.some(({ id }) => id === asset.id),
  );
  return { ...allAssets, data: [...recentAssets, ...otherAssets] };
}

export function HeadsetHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const [, updatePreferences] = usePreferences();
  const assets = useHomeAssets();
  const [openRun] = useOpenRuns();

  const commands = (
    <>
      <CommandButton
        label={t('handsFree.commands.exitHandsFree')}
        onPress={() => updatePreferences({ handsFree: false })}
      />
      <CommandButton
        label={t('handsFree.commands.callExpert')}
        onPress={() => navigation.navigate('Contacts')}
      />
      <CommandButton label={t('handsFree.commands.scanAsset')} onPress={() => navigation.navigate('Scan')} />
    </>
  );
  return (
    <HeadsetScreen
      testID="headset-home"
      title={joinLabels(t('common.tabs.assets'), member.name)}
      commands={commands}
    >
      <VoiceFailureBanner />
      {openRun && (
        <HeadsetBanner
          icon="progress-clock"
          tone="primary"
          text={joinLabels(
            describeRun(openRun),
            t('instructions.stepOf', { step: openRun.currentStepOrder, total: openRun.stepCount }),
          )}
        >
          <CommandButton
            compact
            label={t('handsFree.commands.continueRun')}
            onPress={() => navigation.navigate('Runner', { runId: openRun.id })}
          />
        </HeadsetBanner>
      )}
      <HeadsetContent live={assets}>
        {(items) =>
          items.length > 0 ? (
            <AssetChoices assets={items} onEndReached={assets.loadMore} />
          ) : (
            <HeadsetMessage
              icon="engine-outline"
              title={t('handsFree.home.emptyTitle')}
              message={t('handsFree.home.emptyMessage')}
            />
          )
        }
      </HeadsetContent>
    </HeadsetScreen>
  );
}
