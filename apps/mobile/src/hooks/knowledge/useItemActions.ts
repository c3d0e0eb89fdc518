import { isEditor } from '@nearhand/shared/core';
import {
  deleteKnowledgeItem,
  editKnowledgeItem,
  retryKnowledgeItem,
  setKnowledgeState,
  type KnowledgeEdit,
  type KnowledgeItem,
} from '@nearhand/shared/knowledge';
import { invokeOperation } from '../../services/invoke-operation';
import { useMember } from '../useMember';

/** Each function rejects with an `AppError`. */
interface ItemActions {
  canEdit: boolean;
  editItem: (edit: KnowledgeEdit) => Promise<void>;
  setItemState: (state: 'published' | 'review') => Promise<void>;
  retryItem: () => Promise<void>;
  deleteItem: () => Promise<void>;
}

export function useItemActions({ id: itemId, revision }: KnowledgeItem): ItemActions {
  return {
    canEdit: isEditor(useMember().role),
    editItem: (edit) => invokeOperation(editKnowledgeItem, { itemId, edit }),
    setItemState: (state) => invokeOperation(setKnowledgeState, { itemId, state, revision }),
    retryItem: () => invokeOperation(retryKnowledgeItem, { itemId }),
    deleteItem: () => invokeOperation(deleteKnowledgeItem, { itemId }),
  };
}
