import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './useTheme';

/** Returns a pull-to-refresh control that spins for the user's own pull only, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (!onRefresh) return undefined;

    const handleRefresh = (): void => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
    };

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.brandText}
            colors={[colors.brandText]}
            progressBackgroundColor={colors.surface}
        />
    );
}
