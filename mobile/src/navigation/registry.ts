import { AREAS } from './areas';
import type { TabDefinition } from './types';

export const SCREENS = AREAS.flatMap((area) => area.screens);
export const TABS = AREAS.flatMap((area) => area.tabs ?? []).sort((first, second) => first.order - second.order);

export function findTab(name: string | undefined): TabDefinition | undefined {
    return TABS.find((tab) => tab.name === name);
}

// No route has a tab's own name. `navigate('Orders')` is therefore unhandled from every navigator alike, and
// `handleTabNavigation` resolves it, whichever mode or screen is showing.

/** Returns the name of the tab navigator's route, which holds the tab's stack. */
export function getTabRouteName(tab: TabDefinition): string {
    return `${tab.name}Tab`;
}

/** Returns the name of the first route of the tab's stack. */
export function getTabRootRouteName(tab: TabDefinition): string {
    return `${tab.name}Root`;
}
