import common from './common.json';
import accounts from './accounts.json';
import assets from './assets.json';
import calls from './calls.json';
import handsFree from './hands-free.json';
import instructions from './instructions.json';
import knowledge from './knowledge.json';
import marks from './marks.json';
import offline from './offline.json';
import reach from './reach.json';

export const ar = {
  common,
  accounts,
  assets,
  calls,
  handsFree,
  instructions,
  knowledge,
  marks,
  offline,
  reach,
};
