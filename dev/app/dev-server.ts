import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { derivePorts } from '../stack/addresses';

const [host = '', port] = (
  Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? '')
).split(':');

/** The host that served this bundle. The emulators and stand-ins run on the same host. */
export const devServer = { host, ports: derivePorts(Number(port)) };
