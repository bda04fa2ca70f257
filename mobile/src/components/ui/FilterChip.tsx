import { formatNumber, MIN_TOUCH_TARGET, palette, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
    label: string;
    onPress: () => void;
    isSelected?: boolean;
    /** Shown after the label when above 0. */
    count?: number;
    icon?: IconName;
    /** `chevron-down` for a chip that opens a sheet, `close` for one that is removed. */
    trailingIcon?: IconName;
    /** `checkbox` for an on/off filter; `tab` and `radio` for one of several. */
    role?: 'button' | 'checkbox' | 'radio' | 'tab';
    'aria-label'?: string;
}

export function FilterChip({
    label,
    isSelected = false,
    count = 0,
    icon,
    trailingIcon,
    role = 'button',
    ...touchableProps
}: FilterChipProps): ReactNode {
    const styles = useStyles();
    const color = isSelected ? 'onBrand' : 'primary';
    return (
        <Touchable
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
            style={styles.target}
            {...touchableProps}
        >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {icon && <Icon name={icon} size={15} color={color} />}
                <Text variant="label" color={color} style={styles.label}>
                    {count > 0 ? `${label} · ${formatNumber(count)}` : label}
                </Text>
                {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
            </View>
        </Touchable>
    );
}

/** Scrolls sideways to the screen's edges. Its parent must have the 16-point gutter. */
export function ChipRow({ role, children }: { role?: 'tablist' | 'radiogroup'; children: ReactNode }): ReactNode {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            role={role}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.row}
            contentContainerStyle={styles.rowContent}
        >
            {children}
        </ScrollView>
    );
}

const useStyles = createStyles(({ colors }) => ({
    target: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: 13,
        paddingVertical: 6,
        borderRadius: radii.leadCard,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    selectedChip: { borderColor: palette.brand, backgroundColor: palette.brand },
    label: { flexShrink: 1 },
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
    rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg }
}));
