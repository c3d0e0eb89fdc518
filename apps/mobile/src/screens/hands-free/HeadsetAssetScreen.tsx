import { formatMetricLabel, getReadingStatus, type Asset } from '@nearhand/shared/assets';
import { joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatReading, READING_TONES } from '../../components/assets/reading-display';
import { Row } from '../../components/common/Row';
import { CommandButton } from '../../components/hands-free/CommandButton';
import { HeadsetContent } from '../../components/hands-free/HeadsetContent';
import { HeadsetMessage } from '../../components/hands-free/HeadsetMessage';
import { HeadsetScreen } from '../../components/hands-free/HeadsetScreen';
import { HeadsetText } from '../../components/hands-free/HeadsetText';
import { BackCommand, HomeCommand } from '../../components/hands-free/NavigationCommands';
import { SelectableList } from '../../components/hands-free/SelectableList';
import { useAsset } from '../../hooks/assets/useAsset';
import { useReadings } from '../../hooks/assets/useReadings';
import { useRecordAssetView } from '../../hooks/assets/useRecentAssets';
import { useAssetInstructions } from '../../hooks/instructions/useAssetInstructions';
import { useStartRun } from '../../hooks/instructions/useStartRun';
import { useNow } from '../../hooks/useNow';
import { useParams } from '../../navigation/useParams';
import { useTheme } from '../../theme';

const MAX_READING_COUNT = 4;

function ReadingsRow({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { series } = useReadings(asset);
  const now = useNow(5000);
  if (series.length === 0) return <HeadsetText variant="detail">{t('assets.readings.none')}</HeadsetText>;
  return (
    <Row gap="lg">
      {series.slice(0, MAX_READING_COUNT).map((reading) => {
        const status = getReadingStatus(reading, asset.limits, now);
        return (
          <View key={reading.metric} style={styles.reading}>
            <HeadsetText variant="detail" numberOfLines={1}>
              {joinLabels(
                status === 'stale' && t('assets.readings.staleBadge'),
                formatMetricLabel(reading.metric),
              )}
            </HeadsetText>
            <HeadsetText size={30} bold tone={READING_TONES[status]} numberOfLines={1}>
              {formatReading(reading, direction)}
            </HeadsetText>
          </View>
        );
      })}
    </Row>
  );
}

function InstructionChoices({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const instructions = useAssetInstructions(asset);
  const startRun = useStartRun();
  if (!instructions.data) return <HeadsetContent live={instructions} />;
  if (instructions.data.length === 0) {
    return (
      <HeadsetMessage
        icon="clipboard-list-outline"
        title={t('handsFree.asset.emptyTitle')}
        message={t('handsFree.asset.emptyMessage')}
      />
    );
  }
  const items = instructions.data.map((instruction) => ({
    id: instruction.id,
    title: instruction.title,
    detail: t('instructions.version', { version: instruction.version }),
    onSelect: () => startRun.run(instruction, asset),
  }));
  return <SelectableList items={items} />;
}

export function HeadsetAssetScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assetId } = useParams<'AssetDetail'>();
  const liveAsset = useAsset(assetId);
  useRecordAssetView(assetId, liveAsset);

  const commands = (
    <>
      <BackCommand />
      <HomeCommand />
      <CommandButton
        label={t('handsFree.commands.callExpert')}
        onPress={() => navigation.navigate('Contacts', { assetId })}
      />
    </>
  );
  const title = joinLabels(liveAsset.data?.tag, liveAsset.data?.name) || t('common.tabs.assets');
  return (
    <HeadsetScreen testID="headset-asset" title={title} commands={commands}>
      <HeadsetContent live={liveAsset}>
        {(asset) => (
          <>
            <ReadingsRow asset={asset} />
            <InstructionChoices asset={asset} />
          </>
        )}
      </HeadsetContent>
    </HeadsetScreen>
  );
}

const styles = StyleSheet.create({ reading: { flex: 1 } });
