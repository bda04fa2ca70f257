import { diagramRoutes, formatModelYears, getPartKey, type CalloutSummary } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePrimaryBike } from '../../hooks/useSavedBikes';
import { ProductLine } from '../product';
import { BottomSheet, Divider, EmptyState, MenuRow, PagedList, Text } from '../ui';

/** Menu rows, each under a divider, that lead to the diagrams of a part. Renders nothing for a part that is on none. */
export function PartDiagramsRow({ partNo }: { partNo: string }): ReactNode {
    const { t } = useTranslation('diagrams');
    const navigation = useAppNavigation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const preferredModelCode = usePrimaryBike()?.model.code;
    const usages = usePagedQuery(
        diagramRoutes.listPartUsages,
        { query: { partNo, preferredModelCode } },
        { persist: true }
    );
    const [firstUsage] = usages.items;
    const total = usages.data?.pages[0]?.total ?? 0;
    if (!firstUsage) return null;

    function openDiagram({ diagramId, calloutNo }: CalloutSummary): void {
        setIsSheetOpen(false);
        navigation.push('Diagram', { diagramId, calloutNo });
    }

    const describeCallout = ({ group, calloutNo }: CalloutSummary): string =>
        `${group} · ${t('calloutNo', { no: calloutNo })}`;

    return (
        <>
            <Divider />
            <MenuRow
                icon="layers-outline"
                title={t('usages.open')}
                subtitle={describeCallout(firstUsage)}
                onPress={() => openDiagram(firstUsage)}
            />
            {total > 1 && (
                <>
                    <Divider />
                    <MenuRow
                        icon="git-network-outline"
                        title={t('usages.title', { count: total })}
                        subtitle={t('usages.subtitle')}
                        onPress={() => setIsSheetOpen(true)}
                    />
                </>
            )}
            <BottomSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('usages.title', { count: total })}
                subtitle={partNo}
                isScrollable={false}
            >
                <PagedList
                    query={usages}
                    getKey={({ diagramId, calloutNo }) => `${diagramId}/${calloutNo}`}
                    empty={<EmptyState icon="layers-outline" title={t('groups.emptyTitle')} />}
                    renderItem={(usage) => (
                        <ProductLine
                            imageUrl={usage.imageUrl}
                            imageSize={56}
                            name={`${usage.modelName} ${formatModelYears(usage)} · ${usage.modelCode}`}
                            caption={describeCallout(usage)}
                            onPress={() => openDiagram(usage)}
                        >
                            {getPartKey(usage.partNo) !== getPartKey(partNo) && (
                                <Text variant="caption" color="gold">
                                    {t('usages.replaces', { partNo: usage.partNo })}
                                </Text>
                            )}
                        </ProductLine>
                    )}
                />
            </BottomSheet>
        </>
    );
}
