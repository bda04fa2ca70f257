import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '../components/ui';
import type { common } from '../i18n/vi/common';
import type { AppMode } from '../stores/appModeStore';
import type { AreaParamLists } from './areas';

/** The params of every screen and tab. Any of these names can be navigated to from anywhere. */
export type AppParamList = { [Name in keyof AreaParamLists]: AreaParamLists[Name] };
export type ScreenName = keyof AppParamList;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<AppParamList, Name>;

/** The screens that have a tab label. */
type TabName = keyof typeof common.tabs;

interface ScreenOf<Name extends ScreenName> {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Deep-link pattern, such as `products/:sku`. Params that it does not name travel in the query string. */
    path: string;
    /** Converts the link's params that are not strings. An array of one item also arrives as a string. */
    parse?: Record<string, (value: string) => unknown>;
}

export type ScreenDefinition = { [Name in ScreenName]: ScreenOf<Name> }[Exclude<ScreenName, TabName>] & {
    /** A guest sees a sign-in prompt in place of the screen. */
    requiresSignIn?: boolean;
    /**
     * Keeps the tab bar when the screen is opened from any tab; a deep link opens it inside this tab. Opened from a
     * screen that covers the tab bar, it covers the tab bar too, so that Back returns there.
     */
    insideTab?: TabName;
    /** Slides up from the bottom. */
    isModal?: boolean;
};

type OutlinedIconName<Name = IconName> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

export type TabDefinition = { [Name in TabName]: ScreenOf<Name> }[TabName] & {
    mode: AppMode;
    /** Position in the tab bar of its mode. */
    order: number;
    /** The filled icon; the `-outline` variant is shown while the tab is not selected. */
    icon: OutlinedIconName;
    useBadgeCount?: () => number;
};

export interface AreaDefinition {
    screens: ScreenDefinition[];
    tabs?: TabDefinition[];
    /** A hook that stays mounted on every screen, for socket subscriptions. It restarts at sign-out. */
    useBackgroundSync?: () => void;
}

declare global {
    // React Navigation reads the app's routes from this global interface.
    // eslint-disable-next-line @typescript-eslint/no-namespace
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends AppParamList {}
    }
}
