// Lets Expo's config loader import the TypeScript files below.
import 'tsx/cjs';
import { createAppConfig } from '../apps/mobile/native-config';

export default createAppConfig('../apps/mobile/assets');
