import { AppError, createNotConfiguredError } from '@nearhand/shared/core';
import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider, signInWithCredential, type Auth } from 'firebase/auth';
import type { SsoProvider } from '../../config/sso-providers';

/** OpenID Connect authorization code flow with PKCE in the system browser. React Native has no `signInWithPopup`. */
export async function runSsoFlow(auth: Auth, { id, issuer, clientId }: SsoProvider): Promise<void> {
  if (!issuer || !clientId) throw createNotConfiguredError('EXPO_PUBLIC_SSO_PROVIDERS (issuer, clientId)');

  const discovery = await fetchDiscoveryAsync(issuer).catch((cause: unknown) => {
    throw new AppError('unavailable', 'common.errors.noConnection', {}, { cause });
  });
  // The native config registers the application identifier as a URL scheme on both platforms.
  const redirectUri = `${Constants.expoConfig?.android?.package}:/oauthredirect`;
  // Firebase compares the ID token's `nonce` claim with the SHA-256 of `rawNonce`.
  const rawNonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce) },
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error') {
    throw new AppError('unauthenticated', 'accounts.errors.ssoFailed', {}, { cause: result.error });
  }
  // Any other result means that the user closed the browser.
  if (result.type !== 'success') return;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  await signInWithCredential(auth, new OAuthProvider(id).credential({ idToken, rawNonce }));
}
