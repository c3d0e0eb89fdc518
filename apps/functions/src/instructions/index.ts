import type { FeatureModule } from '../core/handler';
import { draftHandlers } from './draft-handlers';
import { publishHandlers } from './publish-handlers';

export const instructionsModule: FeatureModule = { handlers: [...draftHandlers, ...publishHandlers] };
