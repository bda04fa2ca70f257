import { MIN_TOUCH_TARGET, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { BareInput, type BareInputProps } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 200;

interface SearchBoxProps {
    /** Also the accessible name. */
    placeholder: string;
    /** `inset` suits a white header or sheet; `surface` suits the page and the brand header. */
    variant?: 'inset' | 'surface';
    right?: ReactNode;
}

interface SearchFieldProps extends SearchBoxProps, Omit<BareInputProps, 'placeholder' | 'style'> {
    value: string;
    onChangeText: (text: string) => void;
}

export function SearchField({ variant = 'inset', right, ...inputProps }: SearchFieldProps): ReactNode {
    const { t } = useTranslation('ui');
    const styles = useStyles();
    return (
        <View style={[styles.box, styles[variant]]}>
            <View style={styles.content}>
                <Icon name="search-outline" color="muted" />
                <BareInput
                    role="searchbox"
                    aria-label={inputProps.placeholder}
                    enterKeyHint="search"
                    autoCapitalize="none"
                    autoCorrect={false}
                    maxLength={MAX_QUERY_LENGTH}
                    style={styles.input}
                    {...inputProps}
                />
            </View>
            {inputProps.value !== '' && (
                <IconButton
                    icon="close-circle"
                    label={t('search.clear')}
                    color="muted"
                    size={30}
                    onPress={() => inputProps.onChangeText('')}
                />
            )}
            {right}
        </View>
    );
}

/** Looks like a `SearchField` and opens the screen that has the real one. */
export function SearchButton({
    placeholder,
    variant = 'surface',
    right,
    onPress
}: SearchBoxProps & { onPress: () => void }): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.box, styles[variant], styles.buttonBox]}>
            <Touchable onPress={onPress} style={styles.content}>
                <Icon name="search-outline" color="muted" />
                <Text flex color="muted" numberOfLines={1}>
                    {placeholder}
                </Text>
            </Touchable>
            {right}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    box: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
    buttonBox: { padding: 2, borderRadius: radii.card },
    inset: { backgroundColor: colors.inset },
    surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: MIN_TOUCH_TARGET,
        paddingLeft: spacing.md
    },
    input: { flex: 1, alignSelf: 'stretch', fontSize: 14 }
}));
