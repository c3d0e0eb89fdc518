import type { FeatureModule } from '../core/handler';

export const instructionsModule: FeatureModule = { handlers: [] };
