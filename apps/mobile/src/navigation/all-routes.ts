import type { ScreenParams } from './params.types';
import type { Routes } from './route.types';
import { accountsRoutes } from './routes/accounts.routes';
import { assetsRoutes } from './routes/assets.routes';
import { callsRoutes } from './routes/calls.routes';
import { instructionsRoutes } from './routes/instructions.routes';
import { knowledgeRoutes } from './routes/knowledge.routes';
import { offlineRoutes } from './routes/offline.routes';
import { reachRoutes } from './routes/reach.routes';
import { isTab, type TabName } from './tabs';

export const ROUTES: Routes<ScreenParams> = {
  ...accountsRoutes,
  ...assetsRoutes,
  ...callsRoutes,
  ...instructionsRoutes,
  ...knowledgeRoutes,
  ...offlineRoutes,
  ...reachRoutes,
};

/** The screens of the root stack navigator. */
export const STACK_SCREEN_NAMES = Object.keys(ROUTES).filter((name) => !isTab(name)) as Exclude<
  keyof ScreenParams,
  TabName
>[];
