import type { Suggestion } from '@nearhand/shared/knowledge';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuggestions } from '../../hooks/knowledge/useSuggestions';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';

/** Discard, edit or accept. Editing and accepting both create a draft; editing also opens it. */
export function SuggestionActions({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { acceptSuggestion, discardSuggestion } = useSuggestions(suggestion.itemId);
  const discard = useAction(() => discardSuggestion(suggestion.id));
  const accept = useAction(() => acceptSuggestion(suggestion.id));
  const edit = useAction(async () =>
    navigation.navigate('InstructionEditor', await acceptSuggestion(suggestion.id)),
  );

  if (suggestion.instructionId) {
    return (
      <Button
        grow
        testID="open-draft"
        icon="pencil-outline"
        label={t('knowledge.suggestions.openDraft')}
        busy={edit.busy}
        onPress={edit.run}
      />
    );
  }
  return (
    <>
      <Button
        testID="discard-suggestion"
        variant="text"
        tone="error"
        label={t('common.discard')}
        busy={discard.busy}
        onPress={discard.run}
      />
      <Button
        grow
        testID="edit-suggestion"
        variant="tonal"
        label={t('common.edit')}
        busy={edit.busy}
        onPress={edit.run}
      />
      <Button
        grow
        testID="accept-suggestion"
        label={t('knowledge.suggestions.accept')}
        busy={accept.busy}
        onPress={accept.run}
      />
    </>
  );
}
