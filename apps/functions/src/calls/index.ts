import type { FeatureModule } from '../core/handler';

export const callsModule: FeatureModule = { handlers: [] };
