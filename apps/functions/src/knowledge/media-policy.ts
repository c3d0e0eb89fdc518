import { isEditor } from '@nearhand/shared/core';
import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import { buildStorageKey } from '@nearhand/shared/offline';
import type { MediaPolicy } from '../offline/media-policy.types';
import { listItemKeys } from './item-files';
import { getItemRef } from './references';

export const knowledgeMediaPolicy: MediaPolicy = {
  async canRead(caller, key, db) {
    if (isEditor(caller.role)) return true;
    const item = (await getItemRef(db, key.recordId).get()).data() as KnowledgeItem | undefined;
    return item?.state === 'published' && listItemKeys(item).includes(buildStorageKey(key));
  },
  /** A file is uploaded before its item exists. From then on only the server writes to the item's directory. */
  async canWrite(caller, key, db) {
    return isEditor(caller.role) && !(await getItemRef(db, key.recordId).get()).exists;
  },
};
