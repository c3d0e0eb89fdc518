import { zodResolver } from '@hookform/resolvers/zod';
import { passageFormSchema, type KnowledgeItem } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { useKnowledgeLabels } from '../../hooks/knowledge/useKnowledgeLabels';
import type { IndexedPassage } from '../../hooks/knowledge/usePassages';
import { FormField } from '../common/FormField';
import { EditSheet } from './EditSheet';

interface PassageSheetProps {
  item: KnowledgeItem;
  passage: IndexedPassage;
  onClose: () => void;
}

export function PassageSheet({ item, passage, onClose }: PassageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { describeLocation } = useKnowledgeLabels();
  const { editItem } = useItemActions(item);
  const { chunkIndex, passageIndex, text: previous } = passage;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(passageFormSchema),
    defaultValues: { text: previous },
  });

  async function savePassage(next: string | null): Promise<void> {
    await editItem({ kind: 'passage', chunkIndex, passageIndex, previous, next });
    onClose();
  }

  return (
    <EditSheet
      title={t('knowledge.text.correct')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(({ text }) => savePassage(text))}
      onRemove={() => savePassage(null)}
      onClose={onClose}
    >
      <FormField
        multiline
        testID="passage-text"
        control={control}
        name="text"
        label={describeLocation(passage)}
      />
    </EditSheet>
  );
}
