import { spacing, type ModelCode } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { BottomSheet, SearchField } from '../ui';
import { ModelSearchResults } from './ModelSearchResults';

/** Open while mounted. */
export function ModelPickerSheet({
    onSelect,
    onClose
}: {
    onSelect: (model: ModelCode) => void;
    onClose: () => void;
}): ReactNode {
    const { t } = useTranslation('diagrams');
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedValue(searchText.trim());
    return (
        <BottomSheet isOpen onClose={onClose} title={t('bikes.chooseModel')} isScrollable={false}>
            <View style={styles.search}>
                <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('lines.search')} />
            </View>
            <ModelSearchResults q={q} onSelect={onSelect} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
