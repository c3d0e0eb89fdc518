import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { useSuggestions } from '../../hooks/knowledge/useSuggestions';
import { useAction } from '../../hooks/useAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { showToast } from '../../services/toast';
import { Button } from '../common/Button';

/** The footer buttons of a processed item. For authors and admins. */
export function ReviewActions({ item }: { item: KnowledgeItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { setItemState } = useItemActions(item);
  const { suggestions, generateSuggestions } = useSuggestions(item.id);

  const openSuggestions = useAction(async () => {
    const isUpToDate = suggestions.data?.some(({ itemRevision }) => itemRevision === item.revision);
    if (!isUpToDate) await generateSuggestions();
    navigation.navigate('KnowledgeSuggestions', { itemId: item.id });
  });
  const publish = useAction(async () => {
    await setItemState('published');
    showToast('success', t('knowledge.item.publishedTitle'), t('knowledge.item.publishedMessage'));
  });

  return (
    <>
      <Button
        testID="make-instruction"
        grow={!isWide}
        variant="tonal"
        icon="auto-fix"
        label={t('knowledge.suggestions.make')}
        busy={openSuggestions.busy}
        onPress={openSuggestions.run}
      />
      {item.state === 'review' && (
        <Button
          testID="publish-knowledge"
          grow={!isWide}
          label={t('knowledge.item.publish')}
          busy={publish.busy}
          onPress={publish.run}
        />
      )}
    </>
  );
}
