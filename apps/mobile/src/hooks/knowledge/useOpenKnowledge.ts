import type { SourceLocation } from '@nearhand/shared/knowledge';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens an item, at the page or second of `location` if given. */
export function useOpenKnowledge(): (itemId: string, location?: SourceLocation) => void {
  const navigation = useNavigation();
  return (itemId, location) =>
    navigation.navigate('KnowledgeItem', {
      itemId,
      ...(location?.page != null && { page: location.page }),
      ...(location?.startSec != null && { startSec: location.startSec }),
    });
}
