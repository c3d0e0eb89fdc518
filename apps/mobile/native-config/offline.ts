import type { NativeRequirements } from './native-requirements.types';

export const offlineRequirements: NativeRequirements = {};
