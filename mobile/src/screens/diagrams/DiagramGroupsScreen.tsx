import {
    DIAGRAM_SECTION_LABELS,
    DIAGRAM_SECTIONS,
    diagramRoutes,
    formatModelYears,
    type DiagramSection
} from '@kho-zin/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BikeFormSheet } from '../../components/diagrams/BikeFormSheet';
import { GridSkeleton } from '../../components/diagrams/GridSkeleton';
import { GroupGrid } from '../../components/diagrams/GroupGrid';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { Button, ChipTabs, EmptyState, QueryView, Screen, ScreenHeader, SearchField } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLanguage } from '../../hooks/useLanguage';
import { useSavedModelCodes } from '../../hooks/useSavedBikes';
import type { ScreenProps } from '../../navigation/types';

export function DiagramGroupsScreen({ route, navigation }: ScreenProps<'DiagramGroups'>): ReactNode {
    const { t } = useTranslation('diagrams');
    const language = useLanguage();
    const savedCodes = useSavedModelCodes();
    const { modelCode, year } = route.params;
    const [searchText, setSearchText] = useState('');
    const [section, setSection] = useState<DiagramSection | 'all'>('all');
    const [isSavingBike, setIsSavingBike] = useState(false);
    const q = useDebouncedValue(searchText.trim());
    const query = useApiQuery(
        diagramRoutes.getModelGroups,
        { params: { code: modelCode }, query: { q } },
        { persist: q === '', placeholderData: keepPreviousData }
    );
    const { model, groups = [] } = query.data ?? {};
    const filterGroups = (value: typeof section) =>
        groups.filter((group) => value === 'all' || group.section === value);

    const header = (
        <ScreenHeader
            title={model?.name ?? t('lines.title')}
            subtitle={model && `${formatModelYears(model)} · ${model.code}`}
            right={<HeaderActions />}
        >
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('groups.search')} />
            <ChipTabs
                tabs={(['all', ...DIAGRAM_SECTIONS] as const).map((value) => ({
                    value,
                    label: value === 'all' ? t('all') : DIAGRAM_SECTION_LABELS[value][language],
                    count: filterGroups(value).length
                }))}
                value={section}
                onChange={setSection}
            />
        </ScreenHeader>
    );
    const emptyState = (
        <EmptyState
            icon={q ? 'search' : 'layers-outline'}
            title={t(q ? 'groups.noMatchTitle' : 'groups.emptyTitle')}
            message={t(q ? 'groups.noMatchMessage' : 'lines.emptyMessage')}
            action={{
                label: t('findParts'),
                onPress: () => navigation.navigate('Search', { q, modelLine: model?.modelLine })
            }}
        />
    );
    return (
        <Screen header={header} isScrollable={false}>
            <GroupGrid
                key={section}
                groups={filterGroups(section)}
                header={
                    model &&
                    !q &&
                    !savedCodes.includes(model.code) && (
                        <Button
                            label={t('bikes.saveModel')}
                            icon="bookmark-outline"
                            variant="tonal"
                            tone="gold"
                            size="medium"
                            onPress={() => setIsSavingBike(true)}
                        />
                    )
                }
                placeholder={
                    <QueryView query={query} skeleton={<GridSkeleton columnCount={2} tileHeight={172} />}>
                        {() => emptyState}
                    </QueryView>
                }
                onRefresh={query.refetch}
            />
            {model && isSavingBike && <BikeFormSheet bike={{ model, year }} onClose={() => setIsSavingBike(false)} />}
        </Screen>
    );
}
