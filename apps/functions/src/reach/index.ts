import type { FeatureModule } from '../core/handler';

export const reachModule: FeatureModule = { handlers: [] };
