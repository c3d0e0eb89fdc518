import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKnowledgeSearch } from '../../hooks/knowledge/useKnowledgeSearch';
import { useConnection } from '../../hooks/offline/useConnection';
import { spacing } from '../../theme';
import { AsyncContent } from '../common/AsyncContent';
import { Notice } from '../common/Notice';
import { SearchHitCard } from './SearchHitCard';

/** `empty` is rendered when nothing matches `query`. */
export function KnowledgeSearchResults({ query, empty }: { query: string; empty: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { online } = useConnection();
  const hits = useKnowledgeSearch(query);
  return (
    <View style={styles.results}>
      {!online && <Notice tone="neutral" icon="cloud-off-outline" text={t('knowledge.search.offline')} />}
      <AsyncContent inline live={hits}>
        {(loadedHits) =>
          loadedHits.length === 0 ? empty : loadedHits.map((hit) => <SearchHitCard key={hit.id} hit={hit} />)
        }
      </AsyncContent>
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: spacing.md } });
