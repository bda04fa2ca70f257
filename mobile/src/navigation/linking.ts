import {
    CommonActions,
    findFocusedRoute,
    getPathFromState,
    getStateFromPath,
    type LinkingOptions,
    type NavigationState,
    type ParamListBase,
    type PartialState
} from '@react-navigation/native';
import { TABS_ROUTE_NAME } from './navigationRef';
import { findTab, getTabRootRouteName, getTabRouteName, SCREENS, TABS } from './registry';
import { createOpenTabAction } from './tabNavigation';
import type { TabDefinition } from './types';

type LinkState = PartialState<NavigationState>;
type LinkRoute = LinkState['routes'][number];

// One screen can be mounted in several navigators, so paths are matched against a flat list and nested afterwards.
const FLAT_CONFIG = {
    screens: Object.fromEntries([...TABS, ...SCREENS].map(({ name, path, parse }) => [name, { path, parse }]))
};

function findTabByRootRoute(routeName: string): TabDefinition | undefined {
    return TABS.find((tab) => getTabRootRouteName(tab) === routeName);
}

function buildTabState(tab: TabDefinition, routes: LinkRoute[]): LinkState {
    const tabRoute = { name: getTabRouteName(tab), state: { routes, index: routes.length - 1 } };
    return { routes: [{ name: TABS_ROUTE_NAME, state: { routes: [tabRoute] } }] };
}

/** Puts the tabs under a linked `route`, so that Back leads into the app. */
function buildLinkState(route: LinkRoute): LinkState {
    const tab = findTab(route.name);
    if (tab) return buildTabState(tab, [{ ...route, name: getTabRootRouteName(tab) }]);

    const parentTab = findTab(SCREENS.find((screen) => screen.name === route.name)?.insideTab);
    if (parentTab) return buildTabState(parentTab, [{ name: getTabRootRouteName(parentTab) }, route]);
    return { routes: [{ name: TABS_ROUTE_NAME }, route], index: 1 };
}

export const linking: LinkingOptions<ParamListBase> = {
    prefixes: ['khozin://'],

    getStateFromPath(path) {
        const route = getStateFromPath(path, FLAT_CONFIG)?.routes[0];
        return route && buildLinkState({ name: route.name, params: route.params });
    },

    // A link that arrives while the app is running opens on top of the current screen instead of replacing the stack.
    getActionFromState(state) {
        const route = findFocusedRoute(state);
        if (!route) return undefined;
        const tab = findTabByRootRoute(route.name);
        return tab ? createOpenTabAction(tab, route.params) : CommonActions.navigate(route.name, route.params);
    },

    getPathFromState(state) {
        const { name: routeName = '', params } = findFocusedRoute(state) ?? {};
        const name = findTabByRootRoute(routeName)?.name ?? routeName;
        return name in FLAT_CONFIG.screens ? getPathFromState({ routes: [{ name, params }] }, FLAT_CONFIG) : '/';
    }
};
