import type { FeatureModule } from '../core/handler';

export const accountsModule: FeatureModule = { handlers: [] };
