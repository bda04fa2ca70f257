import { MIN_TOUCH_TARGET, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Badge } from './Badge';
import { ChipRow, FilterChip } from './FilterChip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value extends string> {
    tabs: readonly { value: Value; label: string; count?: number }[];
    value: Value;
    onChange: (value: NoInfer<Value>) => void;
}

/** Any number of tabs, as a scrolling row of chips. */
export function ChipTabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>): ReactNode {
    return (
        <ChipRow role="tablist">
            {tabs.map((tab) => (
                <FilterChip
                    key={tab.value}
                    role="tab"
                    label={tab.label}
                    count={tab.count}
                    isSelected={tab.value === value}
                    onPress={() => onChange(tab.value)}
                />
            ))}
        </ChipRow>
    );
}

/** Two or three tabs that share the full width. */
export function SegmentedTabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>): ReactNode {
    const styles = useStyles();
    return (
        <View role="tablist" style={styles.track}>
            {tabs.map((tab) => {
                const isSelected = tab.value === value;
                return (
                    <Touchable
                        key={tab.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(tab.value)}
                        style={styles.target}
                    >
                        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                            <Text
                                variant="label"
                                color={isSelected ? 'brand' : 'secondary'}
                                align="center"
                                style={styles.label}
                            >
                                {tab.label}
                            </Text>
                            <Badge count={tab.count ?? 0} />
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.skeleton },
    target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 },
    segment: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        padding: spacing.xs,
        borderRadius: radii.field - 3
    },
    selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
    label: { flexShrink: 1 }
}));
