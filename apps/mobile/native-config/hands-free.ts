import type { NativeRequirements } from './native-requirements.types';

export const handsFreeRequirements: NativeRequirements = {};
