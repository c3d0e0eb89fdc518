import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ModelViewer } from '../../components/assets/ModelViewer';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Screen } from '../../components/common/Screen';
import { useAsset } from '../../hooks/assets/useAsset';
import { useParams } from '../../navigation/useParams';
import { spacing } from '../../theme';

export function AssetModelScreen(): ReactNode {
  const { t } = useTranslation();
  const live = useAsset(useParams<'AssetModel'>().assetId);
  const asset = live.data;
  return (
    <Screen
      scroll={false}
      title={t('assets.model.title')}
      subtitle={asset ? `${asset.tag} · ${asset.name}` : undefined}
    >
      <SafeAreaView edges={['bottom']} style={styles.content}>
        <AsyncContent live={{ ...live, data: asset && asset.modelUrl }} skeletonCards={1}>
          {(storageKey) => <ModelViewer storageKey={storageKey} height="fill" />}
        </AsyncContent>
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, padding: spacing.lg } });
