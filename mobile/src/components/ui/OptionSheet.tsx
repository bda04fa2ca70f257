import { matchesQuery, radii, spacing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { EmptyState } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ItemList } from './ItemList';
import { Stack } from './Layout';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

export interface Option<Value> {
    value: Value;
    label: string;
    description?: string;
    icon?: IconName;
}

interface OptionSheetProps<Value> extends SheetProps {
    title: string;
    options: readonly Option<Value>[];
    value?: Value | null;
    /** Called after `onClose`. */
    onSelect: (value: Value) => void;
    searchPlaceholder?: string;
    /** Replaces the default accent-insensitive match on label and description. */
    searchOptions?: (query: string) => Option<Value>[];
    /** Shown under a short list, such as the loading state of further options. */
    listFooter?: ReactNode;
}

function OptionRow({
    option,
    isSelected,
    onPress
}: {
    option: Option<unknown>;
    isSelected: boolean;
    onPress: () => void;
}): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.row, isSelected && styles.selectedRow]}
        >
            {option.icon && <IconCircle icon={option.icon} />}
            <Stack flex>
                <Text weight={isSelected ? 'bold' : 'medium'} color={isSelected ? 'brand' : 'primary'}>
                    {option.label}
                </Text>
                {option.description ? (
                    <Text variant="caption" color="muted">
                        {option.description}
                    </Text>
                ) : null}
            </Stack>
            {isSelected && <Icon name="checkmark-circle" color="brand" />}
        </Touchable>
    );
}

function OpenOptionSheet<Value>({
    options,
    value,
    onSelect,
    searchPlaceholder,
    searchOptions,
    listFooter,
    ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
    const { t } = useTranslation('ui');
    const styles = useStyles();
    const [query, setQuery] = useState('');

    function findOptions(): readonly Option<Value>[] {
        if (query.trim() === '') return options;
        return (
            searchOptions?.(query) ??
            options.filter(({ label, description = '' }) => matchesQuery(`${label} ${description}`, query))
        );
    }

    function renderOption(option: Option<Value>): ReactNode {
        const handlePress = (): void => {
            sheetProps.onClose();
            onSelect(option.value);
        };
        return <OptionRow option={option} isSelected={option.value === value} onPress={handlePress} />;
    }

    if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
        return (
            <BottomSheet {...sheetProps}>
                <View role="radiogroup" style={styles.shortList}>
                    {options.map((option) => (
                        <View key={String(option.value)}>{renderOption(option)}</View>
                    ))}
                </View>
                {listFooter}
            </BottomSheet>
        );
    }
    return (
        <BottomSheet {...sheetProps} isScrollable={false}>
            <View style={styles.search}>
                <SearchField
                    value={query}
                    onChangeText={setQuery}
                    placeholder={searchPlaceholder ?? t('search.placeholder')}
                />
            </View>
            <ItemList
                key={query}
                items={findOptions()}
                renderItem={renderOption}
                getKey={(option) => String(option.value)}
                padding="sm"
                gap="none"
                placeholder={
                    <EmptyState
                        icon="search-outline"
                        title={t('search.emptyTitle')}
                        message={t('search.emptyMessage')}
                    />
                }
            />
        </BottomSheet>
    );
}

/** A single-choice sheet. A long list gets a search field and is virtualized. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactNode {
    return props.isOpen ? <OpenOptionSheet {...props} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 52,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.field
    },
    selectedRow: { backgroundColor: colors.brandWash },
    shortList: { marginHorizontal: -spacing.sm },
    search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }
}));
