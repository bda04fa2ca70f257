import { diagramRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiagramSkeleton, DiagramViewer } from '../../components/diagrams/DiagramViewer';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function DiagramScreen({ route, navigation }: ScreenProps<'Diagram'>): ReactNode {
    const { t } = useTranslation('diagrams');
    const { diagramId, calloutNo } = route.params;
    const query = useApiQuery(diagramRoutes.getDiagram, { params: { id: diagramId } }, { persist: true });
    const subtitle = query.data && `${query.data.modelName} · ${query.data.modelCode}`;
    return (
        <Screen
            isScrollable={false}
            header={
                <ScreenHeader
                    title={query.data?.group ?? t('lines.title')}
                    subtitle={subtitle}
                    right={<HeaderActions />}
                />
            }
        >
            <QueryView query={query} skeleton={<DiagramSkeleton />}>
                {(diagram) => (
                    <DiagramViewer
                        key={diagram.id}
                        diagram={diagram}
                        calloutNo={calloutNo}
                        navigation={navigation}
                        onRefresh={query.refetch}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
