// Lets Expo's config loader import the TypeScript files below.
import 'tsx/cjs';
import { createAppConfig } from './native-config';

export default createAppConfig('./assets');
