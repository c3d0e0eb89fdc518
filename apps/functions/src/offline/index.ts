import type { FeatureModule } from '../core/handler';

export const offlineModule: FeatureModule = { handlers: [] };
