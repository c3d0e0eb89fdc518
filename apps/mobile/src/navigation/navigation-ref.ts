import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams } from './params.types';
import type { TabName } from './tabs';

/** For navigating from outside a screen: a header, a notification, an incoming call. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** Closes whatever is open over the tabs, so the stack does not grow with each change of tab. */
export function openTab(screen: TabName): void {
  navigationRef.dispatch(StackActions.popTo('Home', { screen }));
}
