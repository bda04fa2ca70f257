import { buildMediaUrl, BYTES_PER_MEGABYTE, mediaRoutes, pointsRoutes } from '@kho-zin/contract';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { useApiMutation } from '../../src/hooks/useApiMutation';
import { useDocumentPicker } from '../../src/hooks/useDocumentPicker';
import { usePagedQuery } from '../../src/hooks/usePagedQuery';
import { usePhotoPicker } from '../../src/hooks/usePhotoPicker';
import { useProtectedImage } from '../../src/hooks/useProtectedImage';
import { useShareFile } from '../../src/hooks/useShareFile';
import { ApiError } from '../../src/utils/ApiError';
import { addPointsTransaction } from '../support/fixtures/points';
import { renderWithServices } from '../support/renderApp';
import { buildUser } from '../support/users';

const { adjustUserPoints, getPointsHistory } = pointsRoutes;
const ADJUSTMENT = { params: { id: randomUUID() }, body: { delta: 100, note: 'Điểm thưởng' } };
const IMAGE_URL = buildMediaUrl(randomUUID());
const IMAGE = { bytes: new Uint8Array([1, 2, 3]), mimeType: 'image/jpeg' };

async function renderAppHook<Result>(useHook: () => Result, user = buildUser()) {
    const hook = {} as { current: Result };
    function HookHost() {
        hook.current = useHook();
        return null;
    }
    const app = await renderWithServices(<HookHost />, {
        user,
        prepare: ({ api }) => {
            api.handle(adjustUserPoints, ({ body }) => addPointsTransaction(user, body.delta));
            api.handle(mediaRoutes.getPublicImage, () => IMAGE);
        }
    });
    return { ...app, hook };
}

describe('useApiMutation', () => {
    async function renderMutation() {
        const app = await renderAppHook(() => ({
            history: usePagedQuery(getPointsHistory, {}),
            mutation: useApiMutation(adjustUserPoints, { invalidates: [getPointsHistory] })
        }));
        return {
            ...app,
            submit: (request = ADJUSTMENT) =>
                act(() => app.hook.current.mutation.mutateAsync(request).catch(() => null)),
            countKeys: () =>
                new Set(app.api.getRequests(adjustUserPoints).map((request) => request.idempotencyKey)).size
        };
    }

    test('a retry after a lost reply reuses the idempotency key', async () => {
        const { api, submit } = await renderMutation();
        api.handle(adjustUserPoints, () => Promise.reject(new ApiError('timeout')));

        await submit();
        await submit();

        const [first, second] = api.getRequests(adjustUserPoints);
        expect(first!.idempotencyKey).toHaveLength(36);
        expect(second!.idempotencyKey).toBe(first!.idempotencyKey);
    });

    test('a changed request gets a new idempotency key', async () => {
        const { api, submit, countKeys } = await renderMutation();
        api.handle(adjustUserPoints, () => Promise.reject(new ApiError('timeout')));

        await submit();
        await submit({ ...ADJUSTMENT, body: { ...ADJUSTMENT.body, delta: 200 } });

        expect(countKeys()).toBe(2);
    });

    test('repeating a request that succeeded gets a new idempotency key', async () => {
        const { submit, countKeys } = await renderMutation();

        await submit();
        await submit();

        expect(countKeys()).toBe(2);
    });

    test('success refetches the invalidated routes', async () => {
        const { hook, submit } = await renderMutation();

        await submit();

        await waitFor(() => expect(hook.current.history.items).toMatchObject([{ delta: 100 }]));
    });

    test('a 403 shows "no permission"', async () => {
        const { api, submit } = await renderMutation();
        api.handle(adjustUserPoints, () => Promise.reject(new ApiError('forbidden')));

        await submit();

        expect(await screen.findByText('Bạn không có quyền thực hiện thao tác này.')).toBeOnTheScreen();
    });

    test('offline, it refuses without sending a request', async () => {
        const { api, submit, setOnline } = await renderMutation();
        await setOnline(false);
        api.isReachable = true;

        await submit();

        expect(screen.getByText(/Không kết nối được/)).toBeOnTheScreen();
        expect(api.getRequests(adjustUserPoints)).toEqual([]);
    });
});

test('usePagedQuery appends the next page to its items', async () => {
    const user = buildUser();
    for (const delta of [1, 2, 3]) addPointsTransaction(user, delta);
    const { hook } = await renderAppHook(() => usePagedQuery(getPointsHistory, { query: { limit: 2 } }), user);
    await waitFor(() => expect(hook.current.items).toHaveLength(2));

    await act(() => hook.current.fetchNextPage());

    await waitFor(() => expect(hook.current.items.map((item) => item.delta)).toEqual([3, 2, 1]));
    expect(hook.current.hasNextPage).toBe(false);
});

test('useProtectedImage downloads as the user and returns a data URI', async () => {
    const { api, hook } = await renderAppHook(() => useProtectedImage(IMAGE_URL).data);

    await waitFor(() => expect(hook.current).toBe('data:image/jpeg;base64,AQID'));
    expect(api.getRequests(mediaRoutes.getPublicImage)[0]!.user).toBeDefined();
});

test('useShareFile passes the downloaded bytes to the share sheet', async () => {
    const { gateways, hook } = await renderAppHook(useShareFile);

    act(() => hook.current.shareUrl('chung-tu.jpg', IMAGE_URL));

    await waitFor(() => expect(gateways.sharing.shareFile).toHaveBeenCalledWith('chung-tu.jpg', IMAGE));
});

test('usePhotoPicker offers the settings when the camera is denied', async () => {
    const { gateways, hook } = await renderAppHook(usePhotoPicker);
    gateways.files.requestCameraPermission.mockResolvedValue(false);

    expect(await act(() => hook.current('camera'))).toEqual([]);
    await userEvent.press(screen.getByRole('button', { name: 'Mở cài đặt' }));

    expect(gateways.system.openSettings).toHaveBeenCalled();
});

test('useDocumentPicker refuses an oversized file and names the limit', async () => {
    const { gateways, hook } = await renderAppHook(useDocumentPicker);
    const maxBytes = 10 * BYTES_PER_MEGABYTE;
    gateways.files.pickDocument.mockResolvedValue({
        uri: 'file:///large.pdf',
        name: 'large.pdf',
        mimeType: 'application/pdf',
        byteCount: maxBytes + 1
    });

    expect(await act(() => hook.current({ mimeTypes: ['application/pdf'], maxBytes }))).toBeNull();
    expect(screen.getByText('Tệp quá lớn. Dung lượng tối đa là 10 MB.')).toBeOnTheScreen();
});
