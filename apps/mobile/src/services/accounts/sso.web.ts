import { browserPopupRedirectResolver, OAuthProvider, signInWithPopup, type Auth } from 'firebase/auth';
import type { SsoProvider } from '../../config/sso-providers';

export async function runSsoFlow(auth: Auth, { id }: SsoProvider): Promise<void> {
  const provider = new OAuthProvider(id);
  provider.addScope('email');
  // On a shared device, the provider must not silently reuse the previous user's session.
  provider.setCustomParameters({ prompt: 'select_account' });
  await signInWithPopup(auth, provider, browserPopupRedirectResolver);
}
