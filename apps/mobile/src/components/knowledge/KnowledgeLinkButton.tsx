import type { KnowledgeLink } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { useKnowledgeLabels } from '../../hooks/knowledge/useKnowledgeLabels';
import { useOpenKnowledge } from '../../hooks/knowledge/useOpenKnowledge';
import { Button } from '../common/Button';

/** Opens the page or second that a step comes from. */
export function KnowledgeLinkButton({ link }: { link: KnowledgeLink }): ReactNode {
  const { describeLocation } = useKnowledgeLabels();
  const openKnowledge = useOpenKnowledge();
  return (
    <Button
      testID="knowledge-link"
      variant="tonal"
      icon={link.startSec === null ? 'book-open-variant' : 'play-circle-outline'}
      label={[link.title, describeLocation(link)].filter(Boolean).join(' · ')}
      onPress={() => openKnowledge(link.itemId, link)}
    />
  );
}
