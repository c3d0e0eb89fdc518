import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { derivePorts } from '../stack/addresses';

const [host = '', port] = (
  Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? '')
).split(':');

/** The computer that served this app. The emulators and stand-ins run on it too. */
export const devServer = { host, ports: derivePorts(Number(port)) };
