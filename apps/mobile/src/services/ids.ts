import uuid from 'react-native-uuid';

/** Made on the device, so that a record has its id offline and sending it twice is harmless. */
export function generateId(): string {
  return uuid.v4();
}
