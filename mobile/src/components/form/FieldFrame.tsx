import { radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Stack, Text } from '../ui';

export interface FieldProps {
    label: string;
    error?: string;
    /** Shown under the box while there is no error. */
    hint?: string;
    isDisabled?: boolean;
    /** Takes the free space of its row. */
    flex?: boolean;
}

interface FieldPartProps extends Partial<FieldProps> {
    isFocused?: boolean;
    children: ReactNode;
}

/** The box of a field, with its error or hint underneath. */
export function FieldFrame({ error, hint, isFocused, isDisabled, flex, children }: FieldPartProps): ReactNode {
    const styles = useStyles();
    const message = error ?? hint;
    return (
        <Stack flex={flex} gap="xs">
            <View
                style={[
                    styles.box,
                    isDisabled && styles.disabledBox,
                    isFocused && styles.focusedBox,
                    error !== undefined && styles.invalidBox
                ]}
            >
                {children}
            </View>
            {message ? (
                <Text
                    role={error ? 'alert' : undefined}
                    aria-live="polite"
                    variant="caption"
                    color={error ? 'danger' : 'muted'}
                    style={styles.message}
                >
                    {message}
                </Text>
            ) : null}
        </Stack>
    );
}

/** The label inside the box, above the value. */
export function FieldContent({ label, error, isFocused, children }: FieldPartProps): ReactNode {
    const styles = useStyles();
    const validColor = isFocused ? 'brand' : 'muted';
    return (
        <View style={styles.content}>
            <Text aria-hidden variant="caption" weight="medium" color={error ? 'danger' : validColor}>
                {label}
            </Text>
            {children}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    // Border and padding add up to the same width in both states, so focusing moves nothing.
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: 1,
        borderWidth: 1,
        borderRadius: radii.field,
        borderColor: colors.control,
        backgroundColor: colors.surface
    },
    focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.brandText },
    invalidBox: { borderColor: colors.danger },
    disabledBox: { borderColor: colors.border, backgroundColor: colors.inset },
    content: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: 6 },
    message: { marginHorizontal: spacing.xs }
}));
