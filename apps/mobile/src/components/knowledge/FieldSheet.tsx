import { zodResolver } from '@hookform/resolvers/zod';
import {
  FIELD_NAMES,
  fieldFormSchema,
  type ExtractedField,
  type KnowledgeItem,
} from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useForm, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { FormField } from '../common/FormField';
import { Select } from '../common/Select';
import { EditSheet } from './EditSheet';

interface FieldSheetProps {
  item: KnowledgeItem;
  /** Null adds a field. */
  field: ExtractedField | null;
  onClose: () => void;
}

export function FieldSheet({ item, field, onClose }: FieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const { editItem } = useItemActions(item);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fieldFormSchema),
    defaultValues: {
      name: field?.name ?? 'partNumber',
      label: field?.label ?? '',
      value: field?.value ?? '',
    },
  });
  const { field: nameField } = useController({ control, name: 'name' });

  async function saveField(next: ExtractedField | null): Promise<void> {
    await editItem({ kind: 'field', previous: field, next });
    onClose();
  }

  return (
    <EditSheet
      title={t(field ? 'knowledge.fields.edit' : 'knowledge.fields.add')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((values) => saveField({ page: null, startSec: null, ...field, ...values }))}
      onRemove={field ? () => saveField(null) : undefined}
      onClose={onClose}
    >
      <Select
        label={t('knowledge.fields.kind')}
        options={FIELD_NAMES.map((name) => ({ value: name, label: t(`knowledge.fields.names.${name}`) }))}
        value={nameField.value}
        onChange={nameField.onChange}
      />
      <FormField control={control} name="value" autoCorrect={false} label={t('knowledge.fields.value')} />
      <FormField
        control={control}
        name="label"
        label={t('knowledge.fields.label')}
        hint={t('knowledge.fields.labelHint')}
      />
    </EditSheet>
  );
}
