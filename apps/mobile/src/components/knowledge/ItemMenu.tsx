import { isProcessed, type KnowledgeItem } from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../navigation/useGoBack';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { OverflowMenu } from '../common/OverflowMenu';
import { TitleSheet } from './TitleSheet';

/** Rename, unpublish and delete. For authors and admins. */
export function ItemMenu({ item }: { item: KnowledgeItem }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { setItemState, deleteItem } = useItemActions(item);
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const unpublish = useAction(() => setItemState('review'));
  const closeSheet = (): void => setOpenSheet(null);

  async function handleDelete(): Promise<void> {
    await deleteItem();
    goBack();
  }

  return (
    <>
      <OverflowMenu
        testID="knowledge-menu"
        items={[
          isProcessed(item) && {
            label: t('knowledge.item.rename'),
            icon: 'pencil-outline',
            onPress: () => setOpenSheet('rename'),
          },
          item.state === 'published' && {
            label: t('knowledge.item.unpublish'),
            icon: 'eye-off-outline',
            onPress: unpublish.run,
          },
          {
            label: t('common.delete'),
            icon: 'delete-outline',
            tone: 'error',
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'rename' && <TitleSheet item={item} onClose={closeSheet} />}
      <ConfirmSheet
        visible={openSheet === 'delete'}
        title={t('knowledge.item.deleteTitle', { title: item.title })}
        message={t('knowledge.item.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onClose={closeSheet}
      />
    </>
  );
}
