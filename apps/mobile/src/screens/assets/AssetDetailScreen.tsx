import { getAssetStorageKeys, type Asset } from '@nearhand/shared/assets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AssetFieldsCard } from '../../components/assets/AssetFieldsCard';
import { AssetHero } from '../../components/assets/AssetHero';
import { AssetMenu } from '../../components/assets/AssetMenu';
import { ReadingsPanel } from '../../components/assets/ReadingsPanel';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { CacheAgeNotice } from '../../components/common/CacheAgeNotice';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { AssetInstructions } from '../../components/instructions/AssetInstructions';
import { RecentRuns } from '../../components/instructions/RecentRuns';
import { StartInstructionButton } from '../../components/instructions/StartInstructionButton';
import { AssetKnowledge } from '../../components/knowledge/AssetKnowledge';
import { CaptureStrip } from '../../components/offline/CaptureStrip';
import { AssetCalls } from '../../components/reach/AssetCalls';
import { useAsset } from '../../hooks/assets/useAsset';
import { useRecordAssetView } from '../../hooks/assets/useRecentAssets';
import { useCacheMedia } from '../../hooks/offline/useCacheMedia';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useParams } from '../../navigation/useParams';
import { spacing } from '../../theme';

function AssetSections({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const assetId = asset.id;
  useCacheMedia(getAssetStorageKeys(asset));
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <View testID="asset-detail" style={isWide ? styles.wideLayout : styles.column}>
      <View style={columnStyle}>
        <AssetHero asset={asset} />
        <ReadingsPanel asset={asset} />
        {isWide && <AssetFieldsCard asset={asset} />}
      </View>
      <View style={columnStyle}>
        <AssetInstructions asset={asset} />
        <AssetKnowledge assetId={assetId} />
        <RecentRuns filter={{ assetId }} />
        <AssetCalls assetId={assetId} />
        <Card title={t('assets.detail.captures')}>
          <CaptureStrip filter={{ assetId }} context={{ assetId, label: asset.tag }} />
        </Card>
        {!isWide && <AssetFieldsCard asset={asset} />}
      </View>
    </View>
  );
}

export function AssetDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { assetId } = useParams<'AssetDetail'>();
  const live = useAsset(assetId);
  const asset = live.data;
  useRecordAssetView(assetId, live);

  const mainActions = asset && (
    <>
      <StartInstructionButton asset={asset} />
      <Button
        testID="call-expert"
        large={!isWide}
        grow={!isWide}
        variant="tonal"
        icon="video-account"
        label={t('assets.detail.callExpert')}
        onPress={() => navigation.navigate('Contacts', { assetId })}
      />
    </>
  );
  return (
    <Screen
      title={asset?.name ?? t('assets.detail.title')}
      maxWidth={1200}
      actions={
        asset && (
          <Row>
            {isWide && mainActions}
            <AssetMenu asset={asset} />
          </Row>
        )
      }
      footer={!isWide && mainActions}
    >
      <CacheAgeNotice savedAt={live.savedAt} />
      <AsyncContent live={live}>{(loadedAsset) => <AssetSections asset={loadedAsset} />}</AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  wideColumn: { flex: 1 },
  wideLayout: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
});
