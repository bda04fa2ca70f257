import { useGuestBikeMerge } from '../../hooks/useBikeActions';
import { DiagramGroupsScreen } from '../../screens/diagrams/DiagramGroupsScreen';
import { DiagramScreen } from '../../screens/diagrams/DiagramScreen';
import { ModelCodesScreen } from '../../screens/diagrams/ModelCodesScreen';
import { ModelLinesScreen } from '../../screens/diagrams/ModelLinesScreen';
import { MyBikesScreen } from '../../screens/diagrams/MyBikesScreen';
import { ReferenceTablesScreen } from '../../screens/diagrams/ReferenceTablesScreen';
import type { AreaDefinition } from '../types';

export type DiagramsParamList = {
    ModelLines: undefined;
    ModelCodes: { modelLine: string };
    /** `year` prefills the form that saves the model as a bike. */
    DiagramGroups: { modelCode: string; year?: number };
    Diagram: { diagramId: string; calloutNo?: number };
    MyBikes: { isAdding?: boolean } | undefined;
    ReferenceTables: { table?: 'prefix' | 'part' | 'model' | 'substitute'; q?: string } | undefined;
};

export const diagramsArea: AreaDefinition = {
    tabs: [
        { name: 'ModelLines', component: ModelLinesScreen, path: 'diagrams', mode: 'buyer', order: 2, icon: 'layers' }
    ],
    screens: [
        { name: 'ModelCodes', component: ModelCodesScreen, path: 'lines/:modelLine', insideTab: 'ModelLines' },
        {
            name: 'DiagramGroups',
            component: DiagramGroupsScreen,
            path: 'models/:modelCode',
            parse: { year: Number },
            insideTab: 'ModelLines'
        },
        {
            name: 'Diagram',
            component: DiagramScreen,
            path: 'diagrams/:diagramId',
            parse: { calloutNo: Number },
            insideTab: 'ModelLines'
        },
        {
            name: 'MyBikes',
            component: MyBikesScreen,
            path: 'bikes',
            parse: { isAdding: (text) => text === 'true' },
            insideTab: 'ModelLines'
        },
        { name: 'ReferenceTables', component: ReferenceTablesScreen, path: 'reference', insideTab: 'ModelLines' }
    ],
    useBackgroundSync: useGuestBikeMerge
};
