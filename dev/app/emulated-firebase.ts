import { initializeFirebase, type FirebaseServices } from '@nearhand/mobile/src/services/firebase';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PROJECT_ID } from '../stack/addresses';
import { devServer } from './dev-server';

export function initializeEmulatedFirebase(): FirebaseServices {
  const { host, ports } = devServer;
  const firebase = initializeFirebase({ projectId: PROJECT_ID, apiKey: 'emulator', authDomain: host });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
