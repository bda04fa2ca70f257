import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useAppMode } from '../hooks/useAppMode';
import { useAppModeStore } from '../stores/appModeStore';
import { getTabRootRouteName, getTabRouteName, SCREENS, TABS } from './registry';
import { NativeStack, renderStackScreen, SCREEN_OPTIONS } from './stackScreens';
import { TabBar } from './TabBar';
import type { TabDefinition } from './types';

const BottomTabs = createBottomTabNavigator();

function TabStack({ tab }: { tab: TabDefinition }): ReactNode {
    return (
        <NativeStack.Navigator screenOptions={SCREEN_OPTIONS}>
            {renderStackScreen({ name: getTabRootRouteName(tab), component: tab.component })}
            {SCREENS.filter((screen) => screen.insideTab).map(renderStackScreen)}
        </NativeStack.Navigator>
    );
}

/** Holds the tabs of every mode that the user has. The focused tab determines the mode; tabs mount on first use. */
export function TabNavigator(): ReactNode {
    const { mode, availableModes } = useAppMode();
    // The current mode's tabs come first, because the app opens on the first tab and Android's Back returns to it.
    const tabs = TABS.filter((tab) => availableModes.includes(tab.mode)).sort(
        (first, second) => Number(second.mode === mode) - Number(first.mode === mode)
    );

    return (
        <BottomTabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
            {tabs.map((tab) => (
                <BottomTabs.Screen
                    key={tab.name}
                    name={getTabRouteName(tab)}
                    listeners={{ focus: () => useAppModeStore.setState({ mode: tab.mode }) }}
                >
                    {() => <TabStack tab={tab} />}
                </BottomTabs.Screen>
            ))}
        </BottomTabs.Navigator>
    );
}
