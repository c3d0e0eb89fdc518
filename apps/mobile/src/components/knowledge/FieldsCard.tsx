import type { ExtractedField, KnowledgeItem, SourceLocation } from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { useKnowledgeLabels } from '../../hooks/knowledge/useKnowledgeLabels';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { EditButton } from './EditButton';
import { FieldSheet } from './FieldSheet';

interface FieldsCardProps {
  item: KnowledgeItem;
  onOpenLocation: (location: SourceLocation) => void;
}

export function FieldsCard({ item, onOpenLocation }: FieldsCardProps): ReactNode {
  const { t } = useTranslation();
  const { describeLocation } = useKnowledgeLabels();
  const { canEdit } = useItemActions(item);
  const [editing, setEditing] = useState<{ field: ExtractedField | null } | null>(null);
  const { fields } = item.extracted;

  function renderField(field: ExtractedField, index: number): ReactNode {
    const location = item.kind === 'image' ? '' : describeLocation(field);
    return (
      <Row key={index} testID="knowledge-field">
        <View style={styles.fill}>
          <AppText variant="detail" tone="secondary">
            {[t(`knowledge.fields.names.${field.name}`), field.label].filter(Boolean).join(' · ')}
          </AppText>
          <AppText bold selectable>
            {field.value}
          </AppText>
        </View>
        {location ? <Chip label={location} onPress={() => onOpenLocation(field)} /> : null}
        <EditButton name={field.value} onPress={() => setEditing({ field })} />
      </Row>
    );
  }

  return (
    <Card title={t('knowledge.fields.title')}>
      {fields.length > 0 ? (
        fields.map(renderField)
      ) : (
        <AppText tone="secondary">{t('knowledge.fields.empty')}</AppText>
      )}
      {canEdit && (
        <Button
          variant="text"
          icon="plus"
          label={t('knowledge.fields.add')}
          onPress={() => setEditing({ field: null })}
        />
      )}
      {editing && <FieldSheet item={item} field={editing.field} onClose={() => setEditing(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
