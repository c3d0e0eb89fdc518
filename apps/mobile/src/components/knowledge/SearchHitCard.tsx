import type { SearchHit } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useKnowledgeLabels } from '../../hooks/knowledge/useKnowledgeLabels';
import { useOpenKnowledge } from '../../hooks/knowledge/useOpenKnowledge';
import { makeStyles, spacing, touchTarget } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { ItemSummary } from './ItemSummary';

/** A search result. Each snippet opens the item at its page or second. */
export function SearchHitCard({ hit }: { hit: SearchHit }): ReactNode {
  const styles = useStyles();
  const { describeLocation } = useKnowledgeLabels();
  const openKnowledge = useOpenKnowledge();
  return (
    <Card testID="search-hit">
      <ItemSummary item={hit} showState={hit.state !== 'published'} onPress={() => openKnowledge(hit.id)} />
      {hit.snippets.map((snippet, snippetIndex) => (
        <Touchable
          key={snippetIndex}
          testID="search-snippet"
          onPress={() => openKnowledge(hit.id, snippet)}
          style={styles.snippet}
        >
          <AppText variant="detail" tone="primary" bold style={styles.location}>
            {describeLocation(snippet)}
          </AppText>
          <AppText tone="secondary" style={styles.quote}>
            {snippet.parts.map(({ text, isMatch }, index) =>
              isMatch ? (
                <AppText key={index} bold style={styles.match}>
                  {text}
                </AppText>
              ) : (
                text
              ),
            )}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  snippet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.normal,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  location: { minWidth: 64 },
  quote: { flex: 1 },
  match: { backgroundColor: colors.primary.tint },
}));
