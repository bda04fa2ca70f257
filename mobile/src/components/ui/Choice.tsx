import { MIN_TOUCH_TARGET, palette, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
    label: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
    /** Draws the box alone; `label` remains its accessible name. */
    isLabelHidden?: boolean;
    isDisabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isLabelHidden, isDisabled }: CheckboxProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            disabled={isDisabled}
            onPress={() => onChange(!isChecked)}
            style={[styles.checkboxRow, isLabelHidden && styles.centered]}
        >
            <View style={[styles.mark, isChecked && styles.checkedMark, isDisabled && styles.disabledMark]}>
                {isChecked && <Icon name="checkmark-sharp" size={15} color="onBrand" />}
            </View>
            {!isLabelHidden && (
                <Text color={isDisabled ? 'muted' : 'primary'} style={styles.label}>
                    {label}
                </Text>
            )}
        </Touchable>
    );
}

interface ChoiceCardProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    isSelected: boolean;
    onPress: () => void;
    isDisabled?: boolean;
    /** For cards that share a row: equal widths, with the mark in the corner. */
    isCompact?: boolean;
}

/** A radio button drawn as a card. */
export function ChoiceCard({
    title,
    subtitle,
    icon,
    isSelected,
    onPress,
    isDisabled,
    isCompact
}: ChoiceCardProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[
                styles.card,
                isCompact && styles.compactCard,
                isDisabled && styles.disabledCard,
                isSelected && styles.selectedCard
            ]}
        >
            {icon && <Icon name={icon} size={24} color={isSelected ? 'brand' : 'muted'} />}
            <Stack flex>
                <Text
                    variant="subheading"
                    color={isDisabled ? 'muted' : 'primary'}
                    style={isCompact && styles.compactTitle}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="muted">
                        {subtitle}
                    </Text>
                ) : null}
            </Stack>
            {(isSelected || !isCompact) && (
                <View
                    style={[
                        styles.mark,
                        styles.radioMark,
                        isCompact && styles.cornerMark,
                        isSelected && styles.checkedMark
                    ]}
                >
                    {isSelected && <Icon name="checkmark-sharp" size={isCompact ? 11 : 14} color="onBrand" />}
                </View>
            )}
        </Touchable>
    );
}

const useStyles = createStyles(({ colors }) => ({
    checkboxRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minWidth: MIN_TOUCH_TARGET,
        minHeight: MIN_TOUCH_TARGET
    },
    centered: { justifyContent: 'center' },
    label: { flexShrink: 1 },
    mark: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 7,
        borderWidth: 1.5,
        borderColor: colors.textMuted
    },
    checkedMark: { borderWidth: 0, backgroundColor: palette.brand },
    disabledMark: { opacity: 0.35 },
    radioMark: { borderRadius: radii.pill },
    cornerMark: { position: 'absolute', top: 6, right: 6, width: 16, height: 16 },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 56,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        borderWidth: 2,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    compactCard: { flex: 1, gap: spacing.sm, paddingRight: spacing.xs },
    compactTitle: { marginRight: 18 },
    selectedCard: { borderColor: colors.brandText, backgroundColor: colors.brandWash },
    disabledCard: { backgroundColor: colors.inset }
}));
