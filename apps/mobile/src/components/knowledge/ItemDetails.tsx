import type { KnowledgeItem, SourceLocation } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { StoredMedia } from '../offline/StoredMedia';
import { FieldsCard } from './FieldsCard';

interface ItemDetailsProps {
  item: KnowledgeItem;
  onOpenLocation: (location: SourceLocation) => void;
}

/** The extracted fields, a call's annotated frames, and the item's provenance. */
export function ItemDetails({ item, onOpenLocation }: ItemDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  return (
    <>
      {item.frames.length > 0 && (
        <Card testID="marked-frames" title={t('knowledge.call.frames')}>
          {item.frames.map(({ storageKey, startSec, caption }) => (
            <View key={storageKey}>
              <StoredMedia storageKey={storageKey} label={caption || t('knowledge.call.frame')} />
              {startSec !== null && (
                <Button
                  variant="text"
                  icon="play"
                  label={formatDuration(startSec)}
                  onPress={() => onOpenLocation({ page: null, startSec })}
                />
              )}
            </View>
          ))}
        </Card>
      )}
      <FieldsCard item={item} onOpenLocation={onOpenLocation} />
      <AppText variant="detail" tone="secondary">
        {t(item.origin ? 'knowledge.item.savedFromCall' : 'knowledge.item.uploaded', {
          fileName: item.fileName,
          name: item.createdByName,
          date: formatDate(item.createdAt),
        })}
      </AppText>
    </>
  );
}
