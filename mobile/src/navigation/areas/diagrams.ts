import { useGuestBikeMerge } from '../../hooks/useBikeActions';
import type { AreaDefinition } from '../types';

export type DiagramsParamList = {
    ModelLines: undefined;
    ModelCodes: { modelLine: string };
    DiagramGroups: { modelCode: string };
    Diagram: { diagramId: string; calloutNo?: number };
    MyBikes: { isAdding?: boolean } | undefined;
    ReferenceTables: { table?: 'prefix' | 'part' | 'model' | 'substitute'; q?: string } | undefined;
};

export const diagramsArea: AreaDefinition = { screens: [], useBackgroundSync: useGuestBikeMerge };
