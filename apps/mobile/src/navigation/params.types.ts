import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountsParams } from './routes/accounts.routes';
import type { AssetsParams } from './routes/assets.routes';
import type { CallsParams } from './routes/calls.routes';
import type { InstructionsParams } from './routes/instructions.routes';
import type { KnowledgeParams } from './routes/knowledge.routes';
import type { OfflineParams } from './routes/offline.routes';
import type { ReachParams } from './routes/reach.routes';
import type { TabName, TabParams } from './tabs';

export type ScreenParams = AccountsParams &
  AssetsParams &
  CallsParams &
  InstructionsParams &
  KnowledgeParams &
  OfflineParams &
  ReachParams;
export type ScreenName = keyof ScreenParams;

export type StackParams = Omit<ScreenParams, TabName> & {
  Home: NavigatorScreenParams<TabParams> | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
