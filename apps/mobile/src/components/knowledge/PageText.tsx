import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePassages, type IndexedPassage } from '../../hooks/knowledge/usePassages';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { EditButton } from './EditButton';
import { PageStepper } from './PageStepper';
import { Pane } from './Pane';
import { PassageSheet } from './PassageSheet';

interface PageTextProps {
  item: KnowledgeItem;
  page: number;
  onPageChange: (page: number) => void;
}

/** The extracted text of one page. */
export function PageText({ item, page, onPageChange }: PageTextProps): ReactNode {
  const { t } = useTranslation();
  const passages = usePassages(item, page);
  const [editedPassage, setEditedPassage] = useState<IndexedPassage | null>(null);
  const pageCount = item.pageCount ?? 1;

  function renderPassage(passage: IndexedPassage): ReactNode {
    return (
      <Row key={`${passage.chunkIndex}/${passage.passageIndex}`} testID="passage">
        <AppText selectable variant={passage.isHeading ? 'title' : 'body'} style={styles.fill}>
          {passage.text}
        </AppText>
        <EditButton name={passage.text} onPress={() => setEditedPassage(passage)} />
      </Row>
    );
  }

  return (
    <Pane>
      {pageCount > 1 && <PageStepper page={page} pageCount={pageCount} onPageChange={onPageChange} />}
      <AsyncContent live={passages}>
        {(loadedPassages) => (
          <Card testID="page-text">
            {loadedPassages.length > 0 ? (
              loadedPassages.map(renderPassage)
            ) : (
              <AppText tone="secondary">{t('knowledge.text.empty')}</AppText>
            )}
          </Card>
        )}
      </AsyncContent>
      {editedPassage && (
        <PassageSheet item={item} passage={editedPassage} onClose={() => setEditedPassage(null)} />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
