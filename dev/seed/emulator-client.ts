import { AppError, getEndpointName, type ErrorKind, type Operation } from '@nearhand/shared/core';
import type { MessageKey, MessageValues } from '@nearhand/shared/i18n';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { LOOPBACK, PROJECT_ID, TEST_PORTS, type Ports } from '../stack/addresses';
import { OFFLINE_ENV } from '../stack/environment';

export const DEMO_PASSWORD = 'nearhand-demo';

/** Returns Admin SDK clients for the emulators. They bypass security rules. */
export function getEmulatorAdmin(ports: Ports = TEST_PORTS): { db: Firestore; auth: Auth } {
  Object.assign(process.env, OFFLINE_ENV, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return { db: getFirestore(app), auth: getAuth(app) };
}

async function postJson<Reply>(
  url: string,
  body: object,
  headers: Record<string, string> = {},
): Promise<Reply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!text.startsWith('{')) throw new Error(`${url} answered ${response.status}: ${text}`);
  return JSON.parse(text) as Reply;
}

/** Calls the Auth emulator's `accounts:<method>` endpoint and returns the ID token. */
export async function signInWithMethod(
  method: string,
  body: object,
  ports: Ports = TEST_PORTS,
): Promise<string> {
  const url = `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`;
  const { idToken, error } = await postJson<{ idToken: string; error?: { message: string } }>(url, {
    ...body,
    returnSecureToken: true,
  });
  if (error) throw new Error(error.message);
  return idToken;
}

export function fetchIdToken(email: string, ports: Ports = TEST_PORTS): Promise<string> {
  return signInWithMethod('signInWithPassword', { email, password: DEMO_PASSWORD }, ports);
}

interface CallableReply<Output> {
  result: Output;
  error?: { status: string; message: MessageKey; details?: { values: MessageValues } };
}

/** Calls an operation over HTTP as the app does. A refusal rejects with the server's `AppError`. */
export async function callOperation<Output>(
  operation: Pick<Operation, 'name' | 'heavy'> & { output?: Output },
  input: unknown,
  {
    token,
    ports = TEST_PORTS,
    headers,
  }: { token?: string; ports?: Ports; headers?: Record<string, string> } = {},
): Promise<Output> {
  const url = `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/us-central1/${getEndpointName(operation)}`;
  const { result, error } = await postJson<CallableReply<Output>>(
    url,
    { data: { operation: operation.name, input } },
    { ...headers, ...(token ? { authorization: `Bearer ${token}` } : {}) },
  );
  if (!error) return result;
  const failure = new AppError(
    error.status.toLowerCase().replaceAll('_', '-') as ErrorKind,
    error.message,
    error.details?.values,
  );
  failure.message = `${operation.name}: ${error.message} ${JSON.stringify(failure.values)}`;
  throw failure;
}
