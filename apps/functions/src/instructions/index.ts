import type { FeatureModule } from '../core/handler';
import { draftHandlers } from './draft-handlers';
import { publishHandlers } from './publish-handlers';
import { reportHandler } from './report-handler';

export const instructionsModule: FeatureModule = {
  handlers: [...draftHandlers, ...publishHandlers, reportHandler],
};
