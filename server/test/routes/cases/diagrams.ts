import { buildRow, buildSaveRequest, buildPublishRequest } from '../../support/diagrams';
import { MODEL_LINE } from '../fixture/catalog';
import { ADMIN, allowRoles, EVERYONE, ignoreOtherRoles, SIGNED_IN, type RouteCases } from '../route-case';

export const vehicleCases: RouteCases = {
    listModelLines: allowRoles(EVERYONE),
    listModelCodes: allowRoles(EVERYONE),
    listSavedBikes: allowRoles(SIGNED_IN),
    saveBike: allowRoles(SIGNED_IN, ({ bike }) => ({ params: bike, body: bike })),
    deleteBike: ignoreOtherRoles(['buyer'], ({ bike }) => ({ params: bike })),
    mergeGuestBikes: allowRoles(SIGNED_IN, ({ bike }) => ({ body: { bikes: [bike] } })),
    listMakers: allowRoles(ADMIN),
    createMaker: allowRoles(ADMIN, () => ({ body: { name: 'Hãng mới' } })),
    renameMaker: allowRoles(ADMIN, ({ unusedMaker }) => ({ params: unusedMaker, body: { name: 'Hãng mới' } })),
    deleteMaker: allowRoles(ADMIN, ({ unusedMaker }) => ({ params: unusedMaker })),
    listManagedModelLines: allowRoles(ADMIN),
    createModelLine: allowRoles(ADMIN, () => ({ body: { ...MODEL_LINE, name: 'Dòng mới' } })),
    updateModelLine: allowRoles(ADMIN, ({ unusedModelLine }) => ({ params: unusedModelLine, body: MODEL_LINE })),
    deleteModelLine: allowRoles(ADMIN, ({ unusedModelLine }) => ({ params: unusedModelLine })),
    setModelLineImage: allowRoles(ADMIN, ({ unusedModelLine, file }) => ({ params: unusedModelLine, file })),
    deleteModelLineImage: allowRoles(ADMIN, ({ unusedModelLine }) => ({ params: unusedModelLine })),
    createModelCode: allowRoles(ADMIN, ({ model }) => ({ body: { ...model, code: 'K99' } })),
    updateModelCode: allowRoles(ADMIN, ({ model }) => ({ params: model, body: model })),
    deleteModelCode: allowRoles(ADMIN, ({ unusedModel }) => ({ params: unusedModel })),
    setModelCodeImage: allowRoles(ADMIN, ({ model, file }) => ({ params: model, file })),
    deleteModelCodeImage: allowRoles(ADMIN, ({ model }) => ({ params: model }))
};

export const diagramCases: RouteCases = {
    listDiagrams: allowRoles(EVERYONE),
    getDiagram: [
        allowRoles(EVERYONE, ({ diagram }) => ({ params: diagram })),
        allowRoles([], ({ draft }) => ({ params: draft }), ['not_found'])
    ],
    getModelGroups: allowRoles(EVERYONE, ({ model }) => ({ params: model })),
    listPartUsages: allowRoles(EVERYONE, ({ product }) => ({ query: { partNo: product.partNo } })),
    listDiagramDrafts: allowRoles(ADMIN),
    createDiagramDraft: allowRoles(ADMIN, ({ model }) => ({
        body: { modelCode: model.code, section: 'frame', groupCode: 'F-1', name: 'Phuộc trước' }
    })),
    getDiagramDraft: allowRoles(ADMIN, ({ draft }) => ({ params: draft })),
    saveDiagramDraft: allowRoles(ADMIN, ({ draft }) => buildSaveRequest(draft, { name: 'Tên mới' })),
    deleteDiagram: allowRoles(ADMIN, ({ draft }) => ({ params: draft })),
    publishDiagram: allowRoles(ADMIN, ({ draft }) => buildPublishRequest(draft)),
    unpublishDiagram: allowRoles(ADMIN, ({ diagram }) => ({ params: diagram })),
    uploadDiagramImage: allowRoles(ADMIN, ({ file }) => ({ file })),
    parsePartsList: allowRoles(ADMIN, () => ({ body: { text: '1\t06455-KVB-T01\tMá phanh\t1' } })),
    previewPartsList: allowRoles(ADMIN, () => ({ body: { rows: [buildRow(1)] } }))
};

export const referenceCases: RouteCases = {
    listReferencePrefixes: allowRoles(EVERYONE),
    listReferenceParts: allowRoles(EVERYONE),
    listReferenceSubstitutes: allowRoles(EVERYONE),
    explainPartNumber: allowRoles(EVERYONE, () => ({ query: { q: '06455-KVB-T01' } }))
};
