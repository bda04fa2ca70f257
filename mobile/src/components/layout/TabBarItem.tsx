import { spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabDefinition } from '../../navigation/types';
import { Badge, Icon, Text, Touchable } from '../ui';

// Five labels share one row, so they cannot follow the system text size all the way.
const MAX_LABEL_SCALE = 1.15;

interface TabBarItemProps {
    tab: TabDefinition;
    isSelected: boolean;
    onPress: () => void;
}

export function TabBarItem({ tab, isSelected, onPress }: TabBarItemProps): ReactNode {
    const { t } = useTranslation();
    const { name, icon, useBadgeCount = () => 0 } = tab;
    const badgeCount = useBadgeCount();
    const label = t(`tabs.${name}`);
    const color = isSelected ? 'brand' : 'muted';

    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            onPress={onPress}
            style={styles.item}
        >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Badge count={badgeCount} style={styles.badge} />
            <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
    badge: { position: 'absolute', top: 3, left: '50%', marginLeft: spacing.xs }
});
