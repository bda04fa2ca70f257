import { vehicleRoutes } from '@kho-zin/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GridSkeleton } from '../../components/diagrams/GridSkeleton';
import { ModelSearchResults } from '../../components/diagrams/ModelSearchResults';
import { HeaderActions } from '../../components/layout/HeaderActions';
import {
    Card,
    ChipTabs,
    EmptyState,
    IconCircle,
    PagedList,
    Row,
    Screen,
    SearchField,
    SectionHeader,
    Skeleton,
    SkeletonGroup,
    Stack,
    TabHeader,
    Text,
    type ButtonAction
} from '../../components/ui';
import { ModelLineTile, MyBikeCard } from '../../components/vehicle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePrimaryBike, useSavedBikes } from '../../hooks/useSavedBikes';
import type { ScreenProps } from '../../navigation/types';

const PAGE_SIZE = 60;

function Shortcut({ icon, label, onPress }: Required<ButtonAction>): ReactNode {
    return (
        <Stack flex>
            <Card padding="sm" onPress={onPress}>
                <Row>
                    <IconCircle icon={icon} size={32} />
                    <Text variant="label" flex>
                        {label}
                    </Text>
                </Row>
            </Card>
        </Stack>
    );
}

/** Invites the user to add a bike only once the saved bikes are known. */
function PrimaryBikeCard(): ReactNode {
    const { data: bikes, error } = useSavedBikes();
    const primaryBike = usePrimaryBike();
    if (bikes) return <MyBikeCard bike={primaryBike} />;
    if (error) return null;
    return (
        <SkeletonGroup>
            <Skeleton height={134} radius="leadCard" />
        </SkeletonGroup>
    );
}

function ModelLineGrid(): ReactNode {
    const { t } = useTranslation('diagrams');
    const navigation = useAppNavigation();
    const [maker, setMaker] = useState('');
    const lines = usePagedQuery(
        vehicleRoutes.listModelLines,
        { query: { maker, limit: PAGE_SIZE } },
        { persist: true, placeholderData: keepPreviousData }
    );
    // The selected maker keeps its tab when its list fails to load.
    const makers = lines.data?.pages[0]?.makers ?? [maker].filter(Boolean);

    const header = (
        <Stack gap="md">
            <PrimaryBikeCard />
            <Row>
                <Shortcut
                    icon="speedometer-outline"
                    label={t('bikes.title')}
                    onPress={() => navigation.navigate('MyBikes')}
                />
                <Shortcut
                    icon="list-outline"
                    label={t('reference.title')}
                    onPress={() => navigation.navigate('ReferenceTables')}
                />
            </Row>
            <Stack gap="xs">
                <SectionHeader title={t('lines.choose')} />
                <ChipTabs
                    tabs={[{ value: '', label: t('all') }, ...makers.map((name) => ({ value: name, label: name }))]}
                    value={maker}
                    onChange={setMaker}
                />
            </Stack>
        </Stack>
    );
    return (
        <PagedList
            query={lines}
            header={header}
            numColumns={3}
            gap="sm"
            getKey={(line) => line.name}
            renderItem={(line) => <ModelLineTile line={line} />}
            skeleton={<GridSkeleton columnCount={3} tileHeight={86} />}
            empty={
                <EmptyState
                    icon="layers-outline"
                    title={t('lines.emptyTitle')}
                    message={t('lines.emptyMessage')}
                    action={{ label: t('findParts'), onPress: () => navigation.navigate('Search') }}
                />
            }
        />
    );
}

export function ModelLinesScreen({ navigation }: ScreenProps<'ModelLines'>): ReactNode {
    const { t } = useTranslation('diagrams');
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedValue(searchText.trim());
    const header = (
        <TabHeader title={t('lines.title')} right={<HeaderActions />}>
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('lines.search')} />
        </TabHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            {q ? (
                <ModelSearchResults
                    q={q}
                    onSelect={({ code }) => navigation.navigate('DiagramGroups', { modelCode: code })}
                />
            ) : (
                <ModelLineGrid />
            )}
        </Screen>
    );
}
