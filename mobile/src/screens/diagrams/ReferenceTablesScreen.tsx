import { referenceRoutes } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModelSearchResults } from '../../components/diagrams/ModelSearchResults';
import { PartNumberCard } from '../../components/diagrams/PartNumberCard';
import { PrefixList, ReferencePartList, SubstituteList } from '../../components/diagrams/ReferenceLists';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { ChipTabs, Screen, ScreenHeader, SearchField } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';

const TABLES = ['prefix', 'part', 'model', 'substitute'] as const;

export function ReferenceTablesScreen({ route, navigation }: ScreenProps<'ReferenceTables'>): ReactNode {
    const { t } = useTranslation('diagrams');
    const table = TABLES.find((name) => name === route.params?.table) ?? 'prefix';
    const [searchText, setSearchText] = useState(route.params?.q ?? '');
    const q = useDebouncedValue(searchText.trim());
    const explanation = useApiQuery(referenceRoutes.explainPartNumber, { query: { q } }, { enabled: /\d/.test(q) }).data
        ?.explanation;
    const listProps = { q, header: explanation && <PartNumberCard explanation={explanation} /> };

    const header = (
        <ScreenHeader title={t('reference.title')} right={<HeaderActions />}>
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t(`reference.search.${table}`)} />
            <ChipTabs
                tabs={TABLES.map((value) => ({ value, label: t(`reference.tabs.${value}`) }))}
                value={table}
                onChange={(value) => navigation.setParams({ table: value })}
            />
        </ScreenHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            {table === 'prefix' && (
                <PrefixList
                    {...listProps}
                    onSelect={(prefix) => navigation.push('ReferenceTables', { table: 'part', q: prefix })}
                />
            )}
            {table === 'part' && <ReferencePartList {...listProps} />}
            {table === 'model' && (
                <ModelSearchResults
                    {...listProps}
                    q={explanation?.segments.find(({ kind }) => kind === 'model')?.text ?? q}
                    onSelect={({ code }) => navigation.navigate('DiagramGroups', { modelCode: code })}
                />
            )}
            {table === 'substitute' && <SubstituteList {...listProps} />}
        </Screen>
    );
}
