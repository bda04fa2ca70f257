import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { navigationRef, TABS_ROUTE_NAME } from './navigationRef';
import { findTab, getTabRootRouteName, getTabRouteName } from './registry';
import type { TabDefinition } from './types';

/** Returns the action that closes the screens above the tabs and shows the first screen of `tab`. */
export function createOpenTabAction(tab: TabDefinition, params: object | undefined): CommonActions.Action {
    const stackParams = { screen: getTabRootRouteName(tab), params, pop: true };
    return CommonActions.navigate(
        TABS_ROUTE_NAME,
        { screen: getTabRouteName(tab), params: stackParams },
        { pop: true }
    );
}

/** The container's `onUnhandledAction`: opens the tab that a `navigate`, `replace` or `popTo` names. */
export function handleTabNavigation(action: NavigationAction): void {
    const { name, params } = (action.payload ?? {}) as { name?: string; params?: object };
    const tab = findTab(name);
    if (tab) navigationRef.dispatch(createOpenTabAction(tab, params));
    else if (name) console.warn(`No navigator handled the ${action.type} action for the screen "${name}"`);
}
