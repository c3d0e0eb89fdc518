import { randomUUID } from 'node:crypto';
import { checkRequest, requestCallHandler } from '@nearhand/functions/reach/call-requests';
import type { ReachContext } from '@nearhand/functions/reach/reach-context.types';
import { AppError, createNotConfiguredError } from '@nearhand/shared/core';
import { REQUEST_LIFETIME_MS, requestCall, type CallRequest } from '@nearhand/shared/reach';
import { beforeAll, describe, expect, test } from 'vitest';
import { fetchMailsTo } from '../../dev/harness/inbox';
import { createPlant, type Plant } from '../../dev/seed/plant';
import { createMockContext, fetchNotifications, readDocument, registerDevice } from './reach-helpers';

let plant: Plant;
beforeAll(async () => void (plant = await createPlant()));

const buildInput = (note: string = randomUUID()) => ({
  toId: plant.people.expert.id,
  note,
  assetId: null,
  runId: null,
  job: null,
});
const sendRequest = (note?: string) => plant.invokeAs('technician', requestCall, buildInput(note));
const readRequest = async (requestId: string) =>
  (await readDocument(plant, `callRequests/${requestId}`)) as CallRequest;
const fetchMailsContaining = async (text: string) =>
  (await fetchMailsTo(plant.people.expert.email)).filter((mail) => mail.text.includes(text));

function sendRequestInProcess(context: ReachContext, note?: string) {
  return requestCallHandler.run(
    buildInput(note) as never,
    { ...context, member: plant.people.technician } as never,
  ) as ReturnType<typeof sendRequest>;
}

test('the e-mail contains the join link', async () => {
  const { requestId } = await sendRequest();
  expect(await fetchMailsContaining(`/join/${requestId}`)).toHaveLength(1);
});

test('markup in the note is escaped in the e-mail', async () => {
  const { requestId } = await sendRequest('<b>hot</b>');
  const [mail] = await fetchMailsContaining(requestId);
  expect(mail?.html).toContain('&lt;b&gt;hot&lt;/b&gt;');
});

test('repeated and concurrent identical requests send one e-mail', async () => {
  const note = randomUUID();
  await Promise.all([sendRequest(note), sendRequest(note)]);
  await sendRequest(note);
  expect(await fetchMailsContaining(note)).toHaveLength(1);
});

test('a note of 501 characters is rejected', async () => {
  await expect(sendRequest('x'.repeat(501))).rejects.toMatchObject({ kind: 'invalid-argument' });
});

test('the recipient receives a push with the join path', async () => {
  const token = await registerDevice(plant, 'expert');
  const { requestId } = await sendRequest();
  expect(await fetchNotifications(token)).toMatchObject([
    { kind: 'call-request', path: `join/${requestId}` },
  ]);
});

test.each([
  ['pending', REQUEST_LIFETIME_MS - 1],
  ['expired', REQUEST_LIFETIME_MS],
])('checkRequest stores %s at an age of %i ms', async (expected, ageMs) => {
  const context = createMockContext(plant);
  const { requestId } = await sendRequestInProcess(context);
  context.now.mockReturnValue((await readRequest(requestId)).createdAt + ageMs);
  await checkRequest(context, requestId);
  expect((await readRequest(requestId)).state).toBe(expected);
});

test('a missing SMTP setting is reported by name', async () => {
  const context = createMockContext(plant);
  context.mailer.send.mockRejectedValue(createNotConfiguredError('SMTP_URL'));
  await expect(sendRequestInProcess(context)).rejects.toMatchObject({ values: { setting: 'SMTP_URL' } });
});

describe('when the mail server rejects the e-mail', () => {
  async function sendFailingRequest(note?: string) {
    const context = createMockContext(plant);
    context.now.mockReturnValue(Date.now());
    context.mailer.send.mockRejectedValue(new AppError('unavailable', 'common.errors.mailFailed'));
    return { context, ...(await sendRequestInProcess(context, note)) };
  }

  async function runNextRetry(context: ReturnType<typeof createMockContext>, requestId: string) {
    context.now.mockReturnValue((await readRequest(requestId)).emailDueAt!);
    await checkRequest(context, requestId);
  }

  test('the caller is told that it will be retried', async () => {
    expect((await sendFailingRequest()).emailState).toBe('retrying');
  });

  test('the request is pending without emailSentAt', async () => {
    const { requestId } = await sendFailingRequest();
    expect(await readRequest(requestId)).toMatchObject({ state: 'pending', emailSentAt: null });
  });

  test('a retry task is enqueued', async () => {
    const { context, requestId } = await sendFailingRequest();
    expect(context.enqueueTask).toHaveBeenCalledWith(
      'checkRequest',
      expect.objectContaining({ requestId }),
      16,
    );
  });

  test('a successful retry sets emailSentAt', async () => {
    const { context, requestId } = await sendFailingRequest();
    context.mailer.send.mockResolvedValue();
    await runNextRetry(context, requestId);
    expect(await readRequest(requestId)).toMatchObject({ emailState: 'sent', emailSentAt: context.now() });
  });

  test('repeating the request retries immediately', async () => {
    const { context, requestId } = await sendFailingRequest('Retry now');
    context.mailer.send.mockResolvedValue();
    expect(await sendRequestInProcess(context, 'Retry now')).toEqual({ requestId, emailState: 'sent' });
  });

  test('the e-mail fails after five retries', async () => {
    const { context, requestId } = await sendFailingRequest();
    for (let retryCount = 0; retryCount < 5; retryCount += 1) await runNextRetry(context, requestId);
    expect(await readRequest(requestId)).toMatchObject({
      emailState: 'failed',
      emailAttempts: 6,
      emailDueAt: null,
    });
  });
});
