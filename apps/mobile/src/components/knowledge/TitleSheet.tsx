import { zodResolver } from '@hookform/resolvers/zod';
import { titleFormSchema, type KnowledgeItem } from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { FormField } from '../common/FormField';
import { EditSheet } from './EditSheet';

export function TitleSheet({ item, onClose }: { item: KnowledgeItem; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { editItem } = useItemActions(item);
  const [previous] = useState(item.title);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: { title: previous },
  });

  async function saveTitle({ title }: { title: string }): Promise<void> {
    await editItem({ kind: 'title', previous, next: title });
    onClose();
  }

  return (
    <EditSheet
      title={t('knowledge.item.rename')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveTitle)}
      onClose={onClose}
    >
      <FormField control={control} name="title" label={t('knowledge.item.title')} />
    </EditSheet>
  );
}
