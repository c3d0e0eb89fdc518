import { signInWithEmailAndPassword } from 'firebase/auth';
import { getAppDependencies } from '../../config/dependencies';

export async function signInWithPassword(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(getAppDependencies().firebase.auth, email, password);
}
