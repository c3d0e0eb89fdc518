import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import type { Device } from './device';

const IDLE_INTERVAL_MS = 1500;

// The web SDK streams listeners and plain writes through `fetch`, and sends transactions and counts by XHR.
const RECORDER_SCRIPT = `{
  globalThis.firestoreRequests = '';
  globalThis.firestoreResponses = '';
  const originalFetch = fetch;
  globalThis.fetch = async (...request) => {
    if (/Listen.channel/.test(request[0].url)) {
      void request[0].clone().text().then((body) => (firestoreRequests += decodeURIComponent(body)));
    }
    const response = await originalFetch(...request);
    if (/google.firestore|databases/.test(response.url) && response.body) {
      const recorder = new WritableStream({ write: (text) => void (firestoreResponses += text) });
      response.clone().body.pipeThrough(new TextDecoderStream()).pipeTo(recorder).catch(() => {});
    }
    return response;
  };
  const originalSend = XMLHttpRequest.prototype.send;
  XMLHttpRequest.prototype.send = function (body) {
    this.addEventListener('readystatechange', () => {
      if (this.readyState === this.DONE && /databases/.test(this.responseURL)) firestoreResponses += this.responseText;
    }, { capture: true });
    originalSend.call(this, body);
  };
}`;

// The SDK numbers each query. The server reports a query as CURRENT once it has sent all of its documents.
const ARE_QUERIES_ANSWERED_SCRIPT = String.raw`(() => {
  const findIds = (text, pattern) => [...text.matchAll(pattern)].flatMap(([, ids]) => ids.match(/\d+/g));
  const settledIds = new Set([
    ...findIds(firestoreRequests, /"removeTarget":(\d+)/g),
    ...findIds(firestoreResponses, /"(?:CURRENT|REMOVE)",\s*"targetIds":\s*\[([^\]]+)/g),
  ]);
  return settledIds.size > 0 && findIds(firestoreRequests, /"targetId":(\d+)/g).every((id) => settledIds.has(id));
})()`;

export interface FirestoreUsage {
  readCount: number;
  writeCount: number;
}

/** A `beforeLoad` hook that enables the other functions of this module. */
export async function installFirestoreRecorder({ context }: Pick<Device, 'context'>): Promise<void> {
  await context.addInitScript(RECORDER_SCRIPT);
}

/** Counts the documents that `page` has read and written since it loaded. Rule look-ups are not included. */
async function getFirestoreUsage(page: Page): Promise<FirestoreUsage> {
  const responses = await page.evaluate<string>('firestoreResponses');
  const countField = (name: string): number => responses.split(`"${name}"`).length - 1;
  // A document has both timestamps, and a write result has only `updateTime`.
  const documentCount = countField('createTime');
  if (documentCount === 0)
    throw new Error('The recorder saw no Firestore document, not even the user’s own.');
  // A missing document, and a count of up to 1,000 documents, are each billed as one read.
  return {
    readCount: documentCount + countField('missing') + countField('aggregateFields'),
    writeCount: countField('updateTime') - documentCount,
  };
}

/** The path of each document that `page` has read since it loaded. */
export async function listReadPaths(page: Page): Promise<string[]> {
  const responses = await page.evaluate<string>('firestoreResponses');
  return responses.match(/(?<="name": ?"projects\/[^"]*?\/documents\/)[^"]+/g) ?? [];
}

/** Waits until every query is answered and the counts stop changing, and returns them. */
export async function waitForFirestoreIdle(page: Page): Promise<FirestoreUsage> {
  await page.waitForFunction(ARE_QUERIES_ANSWERED_SCRIPT, null, { polling: 100 });
  const previous = await getFirestoreUsage(page);
  await sleep(IDLE_INTERVAL_MS);
  const current = await getFirestoreUsage(page);
  const isIdle = current.readCount === previous.readCount && current.writeCount === previous.writeCount;
  return isIdle && (await page.evaluate(ARE_QUERIES_ANSWERED_SCRIPT)) ? current : waitForFirestoreIdle(page);
}

/** Returns the reads and writes that `action` causes. `page` must be idle beforehand. */
export async function measureFirestoreUsage(
  page: Page,
  action: () => Promise<unknown>,
): Promise<FirestoreUsage> {
  const before = await getFirestoreUsage(page);
  await action();
  const after = await waitForFirestoreIdle(page);
  return { readCount: after.readCount - before.readCount, writeCount: after.writeCount - before.writeCount };
}
