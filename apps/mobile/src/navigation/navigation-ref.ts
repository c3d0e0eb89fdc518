import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams } from './params.types';
import type { TabName } from './tabs';

/** For navigation outside screen components, such as headers, notifications and incoming calls. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** Pops the stack to `Home`, so switching tabs does not grow it. */
export function openTab(screen: TabName): void {
  navigationRef.dispatch(StackActions.popTo('Home', { screen }));
}
