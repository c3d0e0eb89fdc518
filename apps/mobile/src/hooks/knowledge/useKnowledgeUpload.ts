import { AppError } from '@nearhand/shared/core';
import {
  createKnowledgeItem,
  getFileFormat,
  getMaxFileBytes,
  KNOWLEDGE_LIMITS,
  KNOWLEDGE_MIME_TYPES,
} from '@nearhand/shared/knowledge';
import { getStoredExtension, type LocalFile } from '@nearhand/shared/offline';
import { useState } from 'react';
import { generateId } from '../../services/ids';
import { invokeOperation } from '../../services/invoke-operation';
import { pickFile } from '../../services/offline/files';
import { describeError } from '../../services/toast';
import { useMediaUpload } from '../offline/useMediaUpload';
import { useAction } from '../useAction';

interface PendingUpload {
  itemId: string;
  file: LocalFile;
  /** Set once the file is stored, so that a retry repeats only the registration. */
  storageKey?: string;
  error?: string;
}

export interface KnowledgeUpload {
  pending: PendingUpload | null;
  /** From 0 to 1. */
  progress: number;
  pickAndUpload: () => Promise<void>;
  retryUpload: () => Promise<void>;
  dismissUpload: () => void;
}

function assertWithinSizeLimit(file: LocalFile): void {
  const format = getFileFormat(`file.${getStoredExtension(file)}`);
  if (file.size <= getMaxFileBytes(format)) return;
  throw new AppError('invalid-argument', 'knowledge.failures.tooLarge', {
    megabytes: KNOWLEDGE_LIMITS.megabytes[format],
  });
}

export function useKnowledgeUpload(): KnowledgeUpload {
  const { uploadMedia, progress } = useMediaUpload();
  const [pending, setPending] = useState<PendingUpload | null>(null);

  async function sendUpload({ itemId, file, storageKey }: PendingUpload): Promise<void> {
    setPending({ itemId, file, storageKey });
    try {
      storageKey ??= (await uploadMedia('knowledge', itemId, file)).storageKey;
      setPending({ itemId, file, storageKey });
      await invokeOperation(createKnowledgeItem, { itemId, storageKey, fileName: file.name });
      setPending(null);
    } catch (error) {
      setPending({ itemId, file, storageKey, error: describeError(error) });
    }
  }

  const { run: pickAndUpload } = useAction(async () => {
    const file = await pickFile(KNOWLEDGE_MIME_TYPES);
    if (!file) return;
    assertWithinSizeLimit(file);
    await sendUpload({ itemId: generateId(), file });
  });
  const { run: retryUpload } = useAction(async () => pending && sendUpload(pending));
  return {
    pending,
    progress: pending?.storageKey ? 1 : (progress ?? 0),
    pickAndUpload,
    retryUpload,
    dismissUpload: () => setPending(null),
  };
}
