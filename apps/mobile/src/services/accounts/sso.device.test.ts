import { openAuthSessionAsync } from 'expo-web-browser';
import { signInWithCredential } from 'firebase/auth';
import { createHash } from 'node:crypto';
import { runSsoFlow } from './sso';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.nearhand' } } }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  signInWithCredential: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.getRandomValues,
    digestStringAsync: async (_algorithm, text, options) =>
      crypto
        .createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

const AUTH = {};
const PROVIDER = { id: 'oidc.plant', label: 'Plant', issuer: 'https://sso.plant.test', clientId: 'phone' };
const DISCOVERY = {
  authorization_endpoint: 'https://sso.plant.test/authorize',
  token_endpoint: 'https://sso.plant.test/token',
};

const getAuthorizationParams = () => new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams;

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = jest.fn(async (url) => ({
    headers: new Headers({ 'content-type': 'application/json' }),
    json: async () => (url.includes('.well-known') ? DISCOVERY : { access_token: 'access', id_token: 'id' }),
  }));
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=code&state=${getAuthorizationParams().get('state')}`,
  }));
});

test('signs in to Firebase with the provider’s ID token', async () => {
  await runSsoFlow(AUTH, PROVIDER);
  expect(signInWithCredential).toHaveBeenCalledWith(
    AUTH,
    expect.objectContaining({ providerId: 'oidc.plant', idToken: 'id' }),
  );
});

test('sends the provider the SHA-256 of the nonce that Firebase receives', async () => {
  await runSsoFlow(AUTH, PROVIDER);
  const { nonce: rawNonce } = signInWithCredential.mock.calls[0][1];
  expect(getAuthorizationParams().get('nonce')).toBe(createHash('sha256').update(rawNonce).digest('hex'));
});

test('does not sign in when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await runSsoFlow(AUTH, PROVIDER);
  expect(signInWithCredential).not.toHaveBeenCalled();
});

test('rejects a redirect with another state parameter', async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'app.nearhand:/oauthredirect?code=code&state=other',
  });
  await expect(runSsoFlow(AUTH, PROVIDER)).rejects.toMatchObject({ messageKey: 'accounts.errors.ssoFailed' });
});

test('names the setting when the provider has no clientId', async () => {
  await expect(runSsoFlow(AUTH, { ...PROVIDER, clientId: undefined })).rejects.toMatchObject({
    values: { setting: expect.stringContaining('EXPO_PUBLIC_SSO_PROVIDERS') },
  });
});
