import type { FeatureModule } from '../core/handler';

export const assetsModule: FeatureModule = { handlers: [] };
