import { saveCallAsKnowledge } from '@nearhand/shared/knowledge';
import dayjs from 'dayjs';
import { useState } from 'react';
import { invokeOperation } from '../../services/invoke-operation';
import { useAction, type Action } from '../useAction';

/** `itemId` is the first item created from the call, once saving has succeeded. */
export function useSaveCallAsKnowledge(callId: string): Action<[]> & { itemId?: string } {
  const [result, setResult] = useState<{ callId: string; itemIds: string[] } | null>(null);
  const action = useAction(async () => {
    const utcOffsetMinutes = dayjs().utcOffset();
    setResult({ callId, ...(await invokeOperation(saveCallAsKnowledge, { callId, utcOffsetMinutes })) });
  });
  return { ...action, itemId: result?.callId === callId ? result.itemIds[0] : undefined };
}
