import { describeAsset, type Asset } from '@nearhand/shared/assets';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { makeStyles, radius, spacing, touchTarget } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { StoredMedia } from '../offline/StoredMedia';

/** Identifies the asset at the top of its detail screen, with its photo if it has one. */
export function AssetHero({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const openModel = (): void => navigation.navigate('AssetModel', { assetId: asset.id });

  if (!asset.photoKey) {
    return (
      <Card>
        <ListRow icon="engine-outline" title={asset.tag} detail={describeAsset({ ...asset, tag: '' })} />
        {asset.modelUrl ? (
          <Button
            testID="open-model"
            variant="tonal"
            icon="rotate-3d-variant"
            label={t('assets.model.title')}
            onPress={openModel}
          />
        ) : null}
      </Card>
    );
  }
  return (
    <View>
      <StoredMedia storageKey={asset.photoKey} label={asset.name} height={isWide ? 260 : 160} />
      <View style={[styles.pill, styles.caption]}>
        <AppText variant="label" tone="onFill" numberOfLines={1}>
          {describeAsset({ ...asset, type: '' })}
        </AppText>
      </View>
      {asset.modelUrl ? (
        <Touchable testID="open-model" onPress={openModel} style={styles.modelButton}>
          <Row style={styles.pill}>
            <Icon name="rotate-3d-variant" size={18} tone="onFill" />
            <AppText variant="label" tone="onFill">
              {t('assets.model.title')}
            </AppText>
          </Row>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.stage.scrim,
  },
  caption: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.sm,
    maxWidth: '90%',
    pointerEvents: 'none',
  },
  modelButton: {
    position: 'absolute',
    bottom: 0,
    end: spacing.sm,
    minHeight: touchTarget.normal,
    justifyContent: 'center',
  },
}));
