import { zodResolver } from '@hookform/resolvers/zod';
import {
  chapterFormSchema,
  toChapterDetails,
  type ChapterDetails,
  type KnowledgeItem,
} from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { useFormatters } from '../../hooks/useFormatters';
import { FormField } from '../common/FormField';
import { EditSheet } from './EditSheet';

interface ChapterSheetProps {
  item: KnowledgeItem;
  chapter: ChapterDetails;
  /** True when `chapter` holds only the defaults of a chapter that is not stored yet. */
  isNew: boolean;
  onClose: () => void;
}

export function ChapterSheet({ item, chapter, isNew, onClose }: ChapterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { editItem } = useItemActions(item);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(chapterFormSchema),
    defaultValues: {
      title: chapter.title,
      startSec: formatDuration(chapter.startSec),
      keywords: chapter.keywords.join(', '),
    },
  });

  async function saveChapter(next: ChapterDetails | null): Promise<void> {
    await editItem({ kind: 'chapter', previous: isNew ? null : toChapterDetails(chapter), next });
    onClose();
  }

  /** The form shows whole seconds, so an unchanged start retains its stored fraction. */
  function submitChapter(values: ChapterDetails): Promise<void> {
    const isStartUnchanged = values.startSec === Math.floor(chapter.startSec);
    return saveChapter(isStartUnchanged ? { ...values, startSec: chapter.startSec } : values);
  }

  return (
    <EditSheet
      title={t(isNew ? 'knowledge.chapters.add' : 'knowledge.chapters.edit')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(submitChapter)}
      onRemove={isNew ? undefined : () => saveChapter(null)}
      onClose={onClose}
    >
      <FormField control={control} name="title" label={t('knowledge.item.title')} />
      <FormField
        control={control}
        name="startSec"
        keyboardType="numbers-and-punctuation"
        label={t('knowledge.chapters.start')}
        hint={t('knowledge.chapters.startHint')}
      />
      <FormField
        control={control}
        name="keywords"
        autoCapitalize="none"
        label={t('knowledge.chapters.keywords')}
        hint={t('knowledge.chapters.keywordsHint')}
      />
    </EditSheet>
  );
}
