import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onTaskDispatched } from 'firebase-functions/tasks';
import type { FeatureModule } from '../core/handler';
import { callHandlers } from './call-handlers';
import { checkRequest, requestCallHandler } from './call-requests';
import { checkCall, handlePartyWrite } from './call-sync';
import { addressHandlers } from './push/addresses';
import { readRecord } from '../core/records';
import type { TaskPayloads } from './schedule-task';
import { handleMessageCreated, openThreadHandler, syncThreadSummary } from './threads';

const TASK_OPTIONS = { retryConfig: { maxAttempts: 10, minBackoffSeconds: 5 } };

export const reachModule: FeatureModule = {
  handlers: [...callHandlers, ...addressHandlers, requestCallHandler, openThreadHandler],
  createJobs: (context) => ({
    syncCall: onDocumentWritten(
      { document: 'calls/{callId}/parties/{userId}', retry: true },
      async ({ params, data }) => {
        if (!data?.after.exists) return;
        await handlePartyWrite(
          context,
          params.callId,
          data.before.exists ? readRecord(data.before) : null,
          readRecord(data.after),
        );
      },
    ),
    syncMessage: onDocumentCreated(
      { document: 'threads/{threadId}/messages/{messageId}', retry: true },
      async ({ params, data }) => {
        if (data) await handleMessageCreated(context, params.threadId, readRecord(data));
      },
    ),
    syncReceipt: onDocumentWritten(
      { document: 'threads/{threadId}/receipts/{userId}', retry: true },
      ({ params }) => syncThreadSummary(context, params.threadId),
    ),
    checkCall: onTaskDispatched<TaskPayloads['checkCall']>(TASK_OPTIONS, ({ data }) =>
      checkCall(context, data),
    ),
    checkRequest: onTaskDispatched<TaskPayloads['checkRequest']>(TASK_OPTIONS, ({ data }) =>
      checkRequest(context, data.requestId),
    ),
  }),
};
