import { readServerTime } from '@nearhand/shared/core';
import { accountsModule } from './accounts';
import { assetsModule } from './assets';
import { callsModule } from './calls';
import { defineHandler, type FeatureModule } from './core/handler';
import { instructionsModule } from './instructions';
import { knowledgeModule } from './knowledge';
import { offlineModule } from './offline';
import { reachModule } from './reach';

const clockModule: FeatureModule = {
  handlers: [defineHandler(readServerTime, async (_input, { now }) => ({ now: now() }))],
};

export const FEATURE_MODULES: readonly FeatureModule[] = [
  clockModule,
  accountsModule,
  assetsModule,
  callsModule,
  instructionsModule,
  knowledgeModule,
  offlineModule,
  reachModule,
];
