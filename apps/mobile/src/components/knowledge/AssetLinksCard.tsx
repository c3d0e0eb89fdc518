import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { useAction } from '../../hooks/useAction';
import { AssetPicker } from '../assets/AssetPicker';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';

/** The linked assets and, for authors, the assets whose tags occur in the item. */
export function AssetLinksCard({ item }: { item: KnowledgeItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit, editItem } = useItemActions(item);
  const [isPickerVisible, setPickerVisible] = useState(false);
  const setLink = useAction((assetId: string, isLinked: boolean) =>
    editItem({ kind: 'asset', assetId, isLinked }),
  );
  const suggestedAssets = canEdit ? item.suggestedAssets.filter(({ id }) => !item.assetIds.includes(id)) : [];
  if (!canEdit && item.assets.length === 0) return null;

  return (
    <Card testID="asset-links" title={t('knowledge.assets.title')}>
      {item.assets.map(({ id, tag, name }) => (
        <Row key={id} testID={`linked-asset-${tag}`}>
          <View style={styles.fill}>
            <ListRow
              icon="engine-outline"
              title={name}
              detail={tag}
              onPress={() => navigation.navigate('AssetDetail', { assetId: id })}
            />
          </View>
          {canEdit && (
            <IconButton
              icon="link-off"
              tone="neutral"
              label={t('knowledge.assets.unlink', { tag })}
              disabled={setLink.busy}
              onPress={() => setLink.run(id, false)}
            />
          )}
        </Row>
      ))}
      {suggestedAssets.length > 0 && (
        <Row wrap>
          <AppText variant="detail" tone="secondary">
            {t('knowledge.assets.suggested')}
          </AppText>
          {suggestedAssets.map(({ id, tag }) => (
            <Chip
              key={id}
              testID={`suggested-asset-${tag}`}
              icon="link-plus"
              label={tag}
              disabled={setLink.busy}
              onPress={() => setLink.run(id, true)}
            />
          ))}
        </Row>
      )}
      {canEdit && (
        <Button
          testID="link-asset"
          variant="text"
          icon="plus"
          label={t('knowledge.assets.link')}
          busy={setLink.busy}
          onPress={() => setPickerVisible(true)}
        />
      )}
      <AssetPicker
        visible={isPickerVisible}
        onSelect={({ id }) => setLink.run(id, true)}
        onClose={() => setPickerVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
