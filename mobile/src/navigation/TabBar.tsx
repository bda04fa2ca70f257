import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { TabBarItem } from '../components/layout/TabBarItem';
import { createStyles } from '../hooks/useTheme';
import { getTabRouteName, TABS } from './registry';

/** Shows the tabs that share a mode with the focused tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
    const styles = useStyles();
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);

    const items = state.routes.flatMap((route, index) => {
        const tab = TABS.find((candidate) => getTabRouteName(candidate) === route.name);
        return tab ? [{ route, tab, isSelected: index === state.index }] : [];
    });
    const mode = items.find((item) => item.isSelected)?.tab.mode;

    function handlePress(route: Route<string>, isSelected: boolean): void {
        // The selected tab's stack listens to this event to return to its first screen.
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    }

    return (
        <View
            role="tablist"
            onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
            style={[styles.bar, { paddingBottom: insets.bottom }]}
        >
            {items
                .filter(({ tab }) => tab.mode === mode)
                .map(({ route, tab, isSelected }) => (
                    <TabBarItem
                        key={route.key}
                        tab={tab}
                        isSelected={isSelected}
                        onPress={() => handlePress(route, isSelected)}
                    />
                ))}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface }
}));
