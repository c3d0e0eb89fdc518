import type { FeatureModule } from '../core/handler';

export const knowledgeModule: FeatureModule = { handlers: [] };
