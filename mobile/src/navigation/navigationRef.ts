import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { AppParamList } from './types';

/** The first route of the root stack, which holds the tab navigator. */
export const TABS_ROUTE_NAME = 'Tabs';

/** Navigation for code outside a screen, such as the handler of a notification tap. */
export const navigationRef = createNavigationContainerRef<AppParamList>();

/** Closes every screen that covers the tabs. */
export function returnToTabs(): void {
    if (navigationRef.isReady()) navigationRef.dispatch(StackActions.popTo(TABS_ROUTE_NAME));
}
