import type { Suggestion } from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SuggestedStepRow } from '../../components/knowledge/SuggestedStepRow';
import { SuggestionActions } from '../../components/knowledge/SuggestionActions';
import { useKnowledgeItem } from '../../hooks/knowledge/useKnowledgeItem';
import { useSuggestions } from '../../hooks/knowledge/useSuggestions';
import { useParams } from '../../navigation/useParams';

const MAX_WIDTH = 820;

function SuggestionPreview({ suggestion, isPdf }: { suggestion: Suggestion; isPdf: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {suggestion.instructionId ? (
        <Notice tone="success" icon="check" text={t('knowledge.suggestions.accepted')} />
      ) : (
        <Notice icon="auto-fix" text={t('knowledge.suggestions.hint')} />
      )}
      <Card testID="suggestion" title={suggestion.title}>
        {suggestion.steps.map((step, index) => (
          <SuggestedStepRow
            key={index}
            itemId={suggestion.itemId}
            step={step}
            stepNumber={index + 1}
            hasPageStill={isPdf}
          />
        ))}
      </Card>
    </>
  );
}

export function KnowledgeSuggestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { itemId } = useParams<'KnowledgeSuggestions'>();
  const item = useKnowledgeItem(itemId);
  const { suggestions } = useSuggestions(itemId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = suggestions.data?.find(({ id }) => id === selectedId) ?? suggestions.data?.[0];

  function renderSuggestions(loadedSuggestions: Suggestion[]): ReactNode {
    if (!selected) {
      return (
        <EmptyState
          icon="auto-fix"
          tone="neutral"
          title={t('knowledge.suggestions.emptyTitle')}
          message={t('knowledge.suggestions.emptyMessage')}
        />
      );
    }
    const options = loadedSuggestions.map(({ id, title }) => ({ value: id, label: title }));
    return (
      <>
        {options.length > 1 && (
          <ChipGroup
            scroll
            label={t('knowledge.suggestions.title')}
            options={options}
            value={selected.id}
            onChange={setSelectedId}
          />
        )}
        <SuggestionPreview suggestion={selected} isPdf={item.data?.format === 'pdf'} />
      </>
    );
  }

  return (
    <Screen
      testID="suggestions-screen"
      title={t('knowledge.suggestions.title')}
      subtitle={item.data?.title}
      maxWidth={MAX_WIDTH}
      footer={selected && <SuggestionActions key={selected.id} suggestion={selected} />}
    >
      <AsyncContent live={suggestions}>{renderSuggestions}</AsyncContent>
    </Screen>
  );
}
