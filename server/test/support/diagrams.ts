import { randomBytes } from 'node:crypto';
import {
    diagramAdminRoutes,
    getPartKey,
    listCalloutNumbers,
    vehicleAdminRoutes,
    type DiagramDraft,
    type DiagramDraftInput,
    type DiagramRowInput,
    type NewDiagram,
    type NewModelCode
} from '@kho-zin/contract';
import type { DevServer } from '../../../dev/server/dev-server';
import type { ApiClient } from './api-client';
import { createPhotoFile } from './files';

export function createUniqueCode() {
    return `T${randomBytes(4).toString('hex').toUpperCase()}X`;
}

export async function createModel(admin: ApiClient, overrides: Partial<NewModelCode> = {}) {
    const code = createUniqueCode();
    const body = {
        code,
        modelLine: `Dòng ${code}`,
        name: 'Xe thử 125',
        yearFrom: 2016,
        yearTo: 2019,
        engineCc: 125,
        ...overrides
    };
    await admin.call(vehicleAdminRoutes.createModelCode, { body });
    return body;
}

export function buildRow(no: number, overrides: Partial<DiagramRowInput> = {}) {
    return { no, partNo: createUniqueCode(), name: `Phụ tùng ${no}`, quantity: 1, note: '', ...overrides };
}

export async function uploadDrawing(admin: ApiClient) {
    return (await admin.call(diagramAdminRoutes.uploadDiagramImage, { file: await createPhotoFile() })).image;
}

export function buildSaveRequest(draft: DiagramDraft, changes: Partial<DiagramDraftInput>) {
    return { params: { id: draft.id }, body: { ...draft, imageId: draft.image?.id ?? null, ...changes } };
}

export function buildPublishRequest({ id, version }: DiagramDraft, acceptsMismatches = false) {
    return { params: { id }, body: { version, acceptsMismatches } };
}

type DraftOptions = Partial<NewDiagram & Pick<DiagramDraftInput, 'rows' | 'spots'>>;

/** Creates a saved draft with an image and, by default, one spot for each callout number. */
export async function createDraft(admin: ApiClient, { rows = [buildRow(1)], spots, ...heading }: DraftOptions = {}) {
    const modelCode = heading.modelCode ?? (await createModel(admin)).code;
    const draft = await admin.call(diagramAdminRoutes.createDiagramDraft, {
        body: { modelCode, section: 'engine', groupCode: 'E-1', name: 'Bộ nồi sau', ...heading }
    });
    const content = {
        imageId: (await uploadDrawing(admin)).id,
        rows,
        spots: spots ?? listCalloutNumbers(rows).map((no) => ({ no, x: 0.25, y: 0.5 }))
    };
    return admin.call(diagramAdminRoutes.saveDiagramDraft, buildSaveRequest(draft, content));
}

export async function createDiagram(admin: ApiClient, options?: DraftOptions) {
    return admin.call(diagramAdminRoutes.publishDiagram, buildPublishRequest(await createDraft(admin, options)));
}

/** Links each part number to the next one as its substitute. */
export async function createSubstitutionChain(server: DevServer, partNumbers: string[]) {
    const links = partNumbers.slice(1).map((substituteNo, index) => ({
        partNo: partNumbers[index]!,
        partKey: getPartKey(partNumbers[index]!),
        substituteNo,
        substituteKey: getPartKey(substituteNo)
    }));
    await server.context.db.insertInto('partSubstitutes').values(links).execute();
}
