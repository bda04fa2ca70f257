import { listCalloutNumbers, type DiagramDetail, type DiagramRow, type ProductSummary } from '@kho-zin/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDiagramSelection } from '../../hooks/useDiagramSelection';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { ScreenProps } from '../../navigation/types';
import { Row, Skeleton, SkeletonGroup, Stack } from '../ui';
import { DiagramCanvas } from './DiagramCanvas';
import { ChecklistFooter, GroupPager } from './DiagramFooter';
import { FullScreenDiagram } from './FullScreenDiagram';
import { PartsList } from './PartsList';
import { PartsToolbar } from './PartsToolbar';

/** The drawing is 4:3 where the window is tall enough to leave room for the list. */
function useCanvasHeight(): number {
    const { width, height } = useWindowDimensions();
    return Math.round(Math.min(width * 0.75, height * 0.35));
}

interface DiagramViewerProps {
    diagram: DiagramDetail;
    calloutNo: number | undefined;
    navigation: ScreenProps<'Diagram'>['navigation'];
    onRefresh: () => Promise<unknown>;
}

export function DiagramViewer({ diagram, calloutNo, navigation, onRefresh }: DiagramViewerProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const requireSignIn = useRequireSignIn();
    const canvasHeight = useCanvasHeight();
    const state = useDiagramSelection(diagram.rows, calloutNo);
    const [isFullScreen, setIsFullScreen] = useState(false);

    const rowHandlers = useMemo(
        () => ({
            onOpenProduct({ sku }: ProductSummary) {
                navigation.push('Product', { sku });
            },
            onAskDealer({ no, offer }: DiagramRow) {
                requireSignIn(() =>
                    navigation.push('ChatThread', { storeId: offer?.storeId, diagramId: diagram.id, calloutNo: no })
                );
            }
        }),
        [diagram.id, navigation, requireSignIn]
    );

    return (
        <>
            <DiagramCanvas
                diagram={diagram}
                state={state}
                action={{ icon: 'expand', label: t('viewer.fullScreen'), onPress: () => setIsFullScreen(true) }}
                style={{ height: canvasHeight }}
            />
            <PartsToolbar partCount={listCalloutNumbers(diagram.rows).length} state={state} />
            <PartsList rows={diagram.rows} state={state} onRefresh={onRefresh} {...rowHandlers} />
            {state.checklist ? (
                <ChecklistFooter checklist={state.checklist} onAdded={state.closeChecklist} />
            ) : (
                <GroupPager
                    diagram={diagram}
                    onOpenGroup={(diagramId) => navigation.setParams({ diagramId, calloutNo: undefined })}
                    onOpenAll={() =>
                        navigation.navigate('DiagramGroups', { modelCode: diagram.modelCode }, { pop: true })
                    }
                />
            )}
            {isFullScreen && (
                <FullScreenDiagram
                    diagram={diagram}
                    state={state}
                    onClose={() => setIsFullScreen(false)}
                    {...rowHandlers}
                />
            )}
        </>
    );
}

export function DiagramSkeleton(): ReactNode {
    const canvasHeight = useCanvasHeight();
    return (
        <SkeletonGroup padding="lg" gap="xl">
            <Skeleton height={canvasHeight - 24} radius="card" />
            <Skeleton width="35%" height={18} />
            {[0, 1, 2].map((index) => (
                <Row key={index}>
                    <Skeleton width={28} height={28} radius="pill" />
                    <Skeleton width={44} height={44} />
                    <Stack flex gap="sm">
                        <Skeleton width="70%" />
                        <Skeleton width="45%" height={12} />
                    </Stack>
                    <Skeleton width={36} height={36} radius="field" />
                </Row>
            ))}
        </SkeletonGroup>
    );
}
