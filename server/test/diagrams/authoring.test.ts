import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { diagramAdminRoutes as routes, diagramRoutes, MAX_IMAGE_BYTES, type DiagramDraft } from '@kho-zin/contract';
import { addDays } from 'date-fns/addDays';
import sharp from 'sharp';
import { createAdmin, createGuest, createPhotoFile, createStore, setUpTestServer, type ApiClient } from '../support';
import {
    buildPublishRequest,
    buildRow,
    buildSaveRequest,
    createDiagram,
    createDraft,
    createModel,
    uploadDrawing
} from '../support/diagrams';

const server = setUpTestServer();
let admin: ApiClient;

beforeAll(async () => {
    admin = await createAdmin(server);
});

function viewAsGuest({ id }: DiagramDraft) {
    return createGuest(server).send(diagramRoutes.getDiagram, { params: { id } });
}

describe('drafts', () => {
    test('a draft is hidden from buyers', async () => {
        expect((await viewAsGuest(await createDraft(admin))).status).toBe(404);
    });

    test('saving a published diagram does not change what buyers see', async () => {
        const draft = await admin.call(
            routes.saveDiagramDraft,
            buildSaveRequest(await createDiagram(admin), { name: 'Tên mới', rows: [] })
        );
        expect(draft.status).toBe('modified');
        expect((await viewAsGuest(draft)).body).toMatchObject({ group: 'Bộ nồi sau', rows: [{ no: 1 }] });
    });

    test('publishing again replaces the published rows', async () => {
        const rows = [buildRow(1, { note: 'Màu đen' }), buildRow(1, { note: 'Màu bạc' })];
        const draft = await admin.call(routes.saveDiagramDraft, buildSaveRequest(await createDiagram(admin), { rows }));
        await admin.call(routes.publishDiagram, buildPublishRequest(draft));
        expect((await viewAsGuest(draft)).body.rows).toMatchObject(rows);
    });

    test.each(['unpublishDiagram', 'deleteDiagram'] as const)('%s hides the diagram', async (routeName) => {
        const diagram = await createDiagram(admin);
        await admin.call(routes[routeName], { params: { id: diagram.id } });
        expect((await viewAsGuest(diagram)).status).toBe(404);
    });

    test('only one of two concurrent saves succeeds', async () => {
        const draft = await createDraft(admin);
        const responses = await Promise.all(
            ['A', 'B'].map((name) => admin.send(routes.saveDiagramDraft, buildSaveRequest(draft, { name })))
        );
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test('a copy to another model code is a draft with the same content', async () => {
        const { id: sourceId, image, spots, rows, ...heading } = await createDiagram(admin);
        const { code: modelCode } = await createModel(admin);
        const copy = await admin.call(routes.createDiagramDraft, { body: { ...heading, modelCode, sourceId } });
        expect(copy).toMatchObject({ status: 'draft', modelCode, image, spots, rows });
    });

    test('a group code is unique within a model code', async () => {
        const body = { ...(await createDraft(admin)), groupCode: 'e-1' };
        expect(await admin.callExpectingError(routes.createDiagramDraft, { body })).toMatchObject({
            code: 'diagram_group_taken'
        });
    });

    test('store staff cannot edit a diagram', async () => {
        const { owner } = await createStore(server);
        expect((await owner.send(routes.saveDiagramDraft, buildSaveRequest(await createDraft(admin), {}))).status).toBe(
            403
        );
    });
});

describe('checks before publishing', () => {
    const mismatchedContent = {
        spots: [1, 2, 4].map((no) => ({ no, x: 0.5, y: 0.5 })),
        rows: [buildRow(3), buildRow(1), buildRow(4, { partNo: '' })]
    };

    test('mismatches are listed by number', async () => {
        const draft = await createDraft(admin, mismatchedContent);
        expect(await admin.callExpectingError(routes.publishDiagram, buildPublishRequest(draft))).toMatchObject({
            code: 'diagram_has_mismatches',
            details: { calloutsWithoutRow: [2], rowsWithoutCallout: [3], incompleteRows: [4] }
        });
    });

    test('accepting mismatches publishes no callout that leads nowhere', async () => {
        const draft = await createDraft(admin, mismatchedContent);
        await admin.call(routes.publishDiagram, buildPublishRequest(draft, true));
        expect((await viewAsGuest(draft)).body).toMatchObject({ callouts: [{ no: 1 }], rows: [{ no: 1 }, { no: 3 }] });
    });

    test('a diagram without callouts is refused', async () => {
        const request = buildPublishRequest(await createDraft(admin, { spots: [] }), true);
        expect(await admin.callExpectingError(routes.publishDiagram, request)).toMatchObject({
            code: 'diagram_incomplete'
        });
    });

    test('a replaced image blocks publishing until it is reviewed', async () => {
        const imageId = (await uploadDrawing(admin)).id;
        const draft = await admin.call(
            routes.saveDiagramDraft,
            buildSaveRequest(await createDiagram(admin), { imageId })
        );
        expect(await admin.callExpectingError(routes.publishDiagram, buildPublishRequest(draft))).toMatchObject({
            code: 'diagram_needs_review'
        });

        const reviewedDraft = await admin.call(routes.saveDiagramDraft, buildSaveRequest(draft, { isReviewed: true }));
        expect((await admin.call(routes.publishDiagram, buildPublishRequest(reviewedDraft))).status).toBe('published');
    });
});

describe('images', () => {
    function buildSvgFile(content: string, { size = 'viewBox="0 0 400 100"', prolog = '' } = {}) {
        const namespaces = 'xmlns="http://www.w3.org/2000/svg" xmlns:xi="http://www.w3.org/2001/XInclude"';
        return { name: 'drawing.svg', bytes: Buffer.from(`${prolog}<svg ${namespaces} ${size}>${content}</svg>`) };
    }

    /** A refused upload draws nothing either. */
    async function drawsAnyPixel(file: { name: string; bytes: Buffer }) {
        const { status, body } = await admin.send(routes.uploadDiagramImage, { file });
        if (status === 415) return false;
        const raster = (await admin.download(body.image.url)).body;
        const alpha = await sharp(raster).ensureAlpha().extractChannel('alpha').raw().toBuffer();
        return alpha.some((value) => value > 0);
    }

    test('an SVG is served as a full-size raster and its numbers become spots', async () => {
        const file = buildSvgFile(
            '<script>alert(1)</script><text x="100" y="50" text-anchor="middle" dominant-baseline="central">7</text>'
        );
        const { image, detectedSpots } = await admin.call(routes.uploadDiagramImage, { file });
        expect(detectedSpots).toEqual([{ no: 7, x: 0.25, y: 0.5 }]);
        expect(await sharp((await admin.download(image.url)).body).metadata()).toMatchObject({
            format: 'webp',
            width: 2400,
            height: 600
        });
    });

    test('an SVG draws an embedded picture', async () => {
        const dataUri = `data:image/jpeg;base64,${(await createPhotoFile()).bytes.toString('base64')}`;
        expect(await drawsAnyPixel(buildSvgFile(`<image width="64" height="48" href="${dataUri}"/>`))).toBe(true);
    });

    test('an SVG cannot read a file', async () => {
        const filePath = path.join(server.filesDirectory, 'external.svg');
        await writeFile(filePath, buildSvgFile('<rect width="400" height="100"/>').bytes);
        const files = [
            buildSvgFile(
                `<image width="64" height="48" href="file://${filePath}"/><image width="64" height="48" href="${filePath}"/>`
            ),
            buildSvgFile(`<xi:include href="file://${filePath}"><xi:fallback/></xi:include>`),
            buildSvgFile('&external;', { prolog: `<!DOCTYPE svg [<!ENTITY external SYSTEM "file://${filePath}">]>` })
        ];
        expect(await Promise.all(files.map(drawsAnyPixel))).toEqual([false, false, false]);
    });

    test('an SVG makes no network request', async () => {
        let requestCount = 0;
        const imageServer = createServer((_request, response) => response.end(String(++requestCount))).listen(
            0,
            '127.0.0.1'
        );
        await once(imageServer, 'listening');
        const url = `http://127.0.0.1:${(imageServer.address() as AddressInfo).port}`;
        const file = buildSvgFile(
            `<style>@import url("${url}/style.css");</style><image width="64" height="48" href="${url}/image.png"/>`
        );
        await admin.call(routes.uploadDiagramImage, { file }).finally(() => imageServer.close());
        expect(requestCount).toBe(0);
    });

    test.each([
        ['invalid_image', { name: 'drawing.png', bytes: Buffer.from('%PDF-1.7') }],
        ['file_too_large', { name: 'drawing.png', bytes: Buffer.alloc(MAX_IMAGE_BYTES + 1) }],
        ['image_too_large', buildSvgFile('', { size: 'width="20000" height="20000"' })]
    ])('an unusable file is refused with %s', async (code, file) => {
        expect(await admin.callExpectingError(routes.uploadDiagramImage, { file })).toMatchObject({ code });
    });

    test('after a week only the images of drafts and published diagrams remain', async () => {
        const unusedImage = await uploadDrawing(admin);
        const published = await createDiagram(admin);
        const draftImage = await uploadDrawing(admin);
        await admin.call(routes.saveDiagramDraft, buildSaveRequest(published, { imageId: draftImage.id }));

        server.clock.set(addDays(server.clock.now(), 8));
        await uploadDrawing(admin);
        const responses = await Promise.all(
            [unusedImage, published.image!, draftImage].map(({ url }) => admin.download(url))
        );
        expect(responses.map(({ status }) => status)).toEqual([404, 200, 200]);
    });
});
