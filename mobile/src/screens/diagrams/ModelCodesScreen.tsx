import { isModelYear, listModelYears, MAX_PAGE_SIZE, vehicleRoutes } from '@kho-zin/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModelCodeCard } from '../../components/diagrams/ModelCodeCard';
import { HeaderActions } from '../../components/layout/HeaderActions';
import {
    Button,
    ChipTabs,
    EmptyState,
    ItemList,
    ListSkeleton,
    Notice,
    QueryView,
    Screen,
    ScreenHeader,
    Stack,
    Text
} from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSavedModelCodes } from '../../hooks/useSavedBikes';
import type { ScreenProps } from '../../navigation/types';

export function ModelCodesScreen({ route, navigation }: ScreenProps<'ModelCodes'>): ReactNode {
    const { t } = useTranslation('diagrams');
    const { modelLine } = route.params;
    const savedCodes = useSavedModelCodes();
    const [year, setYear] = useState<number>();
    const query = usePagedQuery(
        vehicleRoutes.listModelCodes,
        { query: { modelLine, limit: MAX_PAGE_SIZE } },
        { persist: true }
    );

    // The year filter needs every code of the line.
    const { fetchNextPage } = query;
    const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;
    useEffect(() => {
        if (canLoadMore) void fetchNextPage();
    }, [canLoadMore, fetchNextPage]);

    const models = query.items.filter((model) => !year || isModelYear(model, year));
    const yearTabs = listModelYears(query.items, new Date().getFullYear()).map((option) => ({
        value: String(option),
        label: String(option)
    }));
    const searchAction = {
        label: t('models.findParts', { modelLine }),
        onPress: () => navigation.navigate('Search', { modelLine })
    };

    const yearFilter = query.items.length > 1 && (
        <>
            <Stack gap="xs">
                <Text variant="label" color="secondary">
                    {t('models.yearPrompt')}
                </Text>
                <ChipTabs
                    tabs={[{ value: '', label: t('models.allYears') }, ...yearTabs]}
                    value={String(year ?? '')}
                    onChange={(value) => setYear(Number(value) || undefined)}
                />
            </Stack>
            {year !== undefined && models.length > 1 && (
                <Notice message={t('models.several', { year, count: models.length })} />
            )}
        </>
    );
    return (
        <Screen
            isScrollable={false}
            header={
                <ScreenHeader
                    title={query.items[0]?.modelLine ?? modelLine}
                    subtitle={t('models.subtitle')}
                    right={<HeaderActions />}
                />
            }
        >
            <ItemList
                items={models}
                header={yearFilter}
                footer={models.length > 0 && <Button {...searchAction} icon="search" variant="tonal" size="medium" />}
                getKey={(model) => model.code}
                renderItem={(model) => (
                    <ModelCodeCard
                        model={model}
                        isSaved={savedCodes.includes(model.code)}
                        onPress={({ code }) => navigation.navigate('DiagramGroups', { modelCode: code, year })}
                    />
                )}
                placeholder={
                    <QueryView query={query} skeleton={<ListSkeleton shape="product" count={4} />}>
                        {() => (
                            <EmptyState
                                icon="layers-outline"
                                title={t('models.emptyTitle')}
                                message={t('lines.emptyMessage')}
                                action={searchAction}
                            />
                        )}
                    </QueryView>
                }
                onRefresh={query.refetch}
            />
        </Screen>
    );
}
