import { readdirSync } from 'node:fs';
import { jest } from '@jest/globals';
import { buildMediaUrl, buildThumbnailUrl } from '@kho-zin/contract';
import sharp from 'sharp';
import { runInTransaction } from '../../src/context';
import { deleteFiles, encodeImage, readPrivateFile, storeFile } from '../../src/services/files';
import { createGuest, createPhotoFile, runJob, setUpTestServer } from '../support';

const server = setUpTestServer();

async function storePhoto(isPublic: boolean, context = server.context) {
    const photo = await createPhotoFile({ width: 2000, height: 1000 });
    return storeFile(context, await encodeImage(photo.bytes, { kind: 'photo' }), { isPublic, ownerId: null });
}

function listStoredNames() {
    return readdirSync(server.filesDirectory, { recursive: true }).join();
}

test('re-encoding drops the location of a photo', async () => {
    const photo = await createPhotoFile();
    const taggedBytes = await sharp(photo.bytes)
        .withExif({ IFD3: { GPSLatitude: '10/1 45/1 0/1' } })
        .toBuffer();
    const { bytes } = await encodeImage(taggedBytes, { kind: 'photo' });
    expect((await sharp(taggedBytes).metadata()).exif).toBeDefined();
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
});

test.each([
    ['text', 'not an image'],
    ['an empty file', ''],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']
])('%s is not a photo', async (_description, content) => {
    await expect(encodeImage(Buffer.from(content), { kind: 'photo' })).rejects.toMatchObject({ code: 'invalid_image' });
});

test('a public image has a thumbnail', async () => {
    const { body } = await createGuest(server).download(buildThumbnailUrl(buildMediaUrl(await storePhoto(true))));
    expect(await sharp(body).metadata()).toMatchObject({ width: 400, height: 200 });
});

test('a private file is not served at the media URL', async () => {
    expect((await createGuest(server).download(buildMediaUrl(await storePhoto(false)))).status).toBe(404);
});

test('a rollback removes the stored bytes', async () => {
    let fileId = '';
    const transaction = runInTransaction(server.context, async (context) => {
        fileId = await storePhoto(false, context);
        throw new Error('Forced rollback');
    });
    await expect(transaction).rejects.toThrow('Forced rollback');
    expect(listStoredNames()).not.toContain(fileId);
});

describe('remove-orphaned-files', () => {
    function interruptNextRemoval() {
        jest.spyOn(server.context.files, 'remove').mockRejectedValueOnce(new Error('Forced storage failure'));
        jest.spyOn(server.context.logger, 'error').mockReturnValueOnce();
    }

    afterEach(() => jest.restoreAllMocks());

    test('removes the bytes of a deleted file whose removal was interrupted', async () => {
        const fileId = await storePhoto(false);
        interruptNextRemoval();
        await deleteFiles(server.context, [fileId]);
        expect(listStoredNames()).toContain(fileId);

        await runJob(server, 'remove-orphaned-files');
        expect(listStoredNames()).not.toContain(fileId);
    });

    test('removes the bytes of an upload that never committed', async () => {
        let fileId = '';
        interruptNextRemoval();
        const transaction = runInTransaction(server.context, async (context) => {
            fileId = await storePhoto(false, context);
            throw new Error('Forced rollback');
        });
        await expect(transaction).rejects.toThrow('Forced rollback');
        expect(listStoredNames()).toContain(fileId);

        await runJob(server, 'remove-orphaned-files');
        expect(listStoredNames()).not.toContain(fileId);
    });

    test('keeps the bytes of an upload, both before and after its commit', async () => {
        const fileId = await runInTransaction(server.context, async (context) => {
            const id = await storePhoto(false, context);
            await runJob(server, 'remove-orphaned-files');
            return id;
        });
        await runJob(server, 'remove-orphaned-files');
        expect(await readPrivateFile(server.context, fileId)).toMatchObject({ contentType: 'image/jpeg' });
    });
});
