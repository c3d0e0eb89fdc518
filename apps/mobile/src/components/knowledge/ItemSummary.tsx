import type { KnowledgeSummary } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useKnowledgeLabels } from '../../hooks/knowledge/useKnowledgeLabels';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { StateBadge } from './StateBadge';
import { Thumbnail } from './Thumbnail';

interface ItemSummaryProps {
  item: KnowledgeSummary;
  showState?: boolean;
  onPress?: () => void;
}

export function ItemSummary({ item, showState, onPress }: ItemSummaryProps): ReactNode {
  const { describeItem } = useKnowledgeLabels();
  return (
    <>
      <ListRow
        leading={<Thumbnail storageKey={item.thumbnailKey} kind={item.kind} />}
        title={item.title}
        detail={describeItem(item)}
        onPress={onPress}
      />
      {showState && (
        <Row>
          <StateBadge state={item.state} />
        </Row>
      )}
    </>
  );
}
