import { diagramRoutes, type DiagramDetail, type DiagramRow } from '@kho-zin/contract';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PartsList } from '../../src/components/diagrams/PartsList';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useCartStore } from '../../src/stores/cartStore';
import { renderApp } from '../support/renderApp';
import { buildUser } from '../support/users';

jest.mock('../../src/components/diagrams/PartsList', () => ({
    PartsList: jest.fn(jest.requireActual('../../src/components/diagrams/PartsList').PartsList)
}));

function buildOffer(sku: string) {
    return {
        sku,
        partNo: sku,
        name: sku,
        brand: 'Honda',
        unit: 'Cái',
        price: 10_000,
        retailPrice: 10_000,
        stock: 50,
        imageUrl: null,
        storeId: randomUUID(),
        storeName: 'Cửa hàng thử',
        isRetailServiceable: false
    };
}

function buildRow(no: number, overrides: Partial<DiagramRow> = {}): DiagramRow {
    const partNo = overrides.partNo ?? `PART-${no}`;
    return {
        no,
        partNo,
        name: `Món ${no}`,
        quantity: 1,
        note: '',
        offer: buildOffer(partNo),
        substitute: null,
        ...overrides
    };
}

/** Opens a diagram that has one spot for each row, drawn at 400 by 300 points. */
async function openDiagram(rows: DiagramRow[], search = '') {
    const diagram: DiagramDetail = {
        id: randomUUID(),
        modelLine: 'Air Blade',
        modelCode: 'K66',
        modelName: 'Air Blade 125',
        section: 'engine',
        groupCode: 'E-12',
        group: 'Bộ nồi sau',
        imageUrl: '/drawing',
        imageWidth: 400,
        imageHeight: 300,
        callouts: rows.map(({ no }, index) => ({
            no,
            sku: null,
            x: (index % 10) / 10,
            y: Math.floor(index / 10) / 10
        })),
        rows,
        previous: null,
        next: null,
        position: 1,
        groupCount: 1
    };
    const path = `diagrams/${diagram.id}${search}`;
    const app = await renderApp({
        user: buildUser(),
        path,
        prepare: ({ api }) => api.handle(diagramRoutes.getDiagram, () => diagram)
    });
    fireEvent(await screen.findByTestId('diagram-frame'), 'layout', {
        nativeEvent: { layout: { width: 412, height: 312 } }
    });
    return { ...app, diagram, path };
}

const pressButton = (name: string | RegExp) => userEvent.press(screen.getByRole('button', { name }));
const getCartQuantities = () =>
    Object.fromEntries(useCartStore.getState().lines.map(({ product, qty }) => [product.sku, qty]));

test('the add button adds the fitted quantity', async () => {
    await openDiagram([buildRow(1, { quantity: 6 })]);
    await pressButton('Thêm Món 1 vào giỏ');
    expect(getCartQuantities()).toEqual({ 'PART-1': 6 });
});

test('a row selects all spots of its number', async () => {
    await openDiagram([buildRow(1), buildRow(2), buildRow(2, { partNo: 'VARIANT' })]);
    await pressButton('Xem số 2 trên hình');
    expect(screen.getAllByRole('button', { name: /^Số 2:/, selected: true })).toHaveLength(2);
});

test('a screen reader selects a row through its callout', async () => {
    await openDiagram([buildRow(1), buildRow(2)]);
    fireEvent(screen.getByRole('button', { name: 'Số 2: Món 2' }), 'accessibilityAction');
    expect(screen.getByRole('button', { name: 'Xem số 2 trên hình' })).toBeSelected();
});

test('a link selects its callout', async () => {
    await openDiagram([buildRow(1), buildRow(2)], '?calloutNo=2');
    expect(screen.getByRole('button', { name: 'Số 2: Món 2' })).toBeSelected();
});

describe('adding several rows', () => {
    const rows = [
        buildRow(1),
        buildRow(2, { note: 'đen' }),
        buildRow(2, { partNo: 'SILVER', note: 'bạc' }),
        buildRow(3, { quantity: 2, offer: null, substitute: buildOffer('SUCCESSOR') })
    ];

    test('"select all" chooses neither a variant nor a substitute for the buyer', async () => {
        await openDiagram(rows);
        await pressButton('Chọn nhiều');
        await pressButton('Chọn hết');
        await pressButton(/^Thêm 1 món/);
        expect(getCartQuantities()).toEqual({ 'PART-1': 1 });
    });

    test('a ticked variant and substitute are added together', async () => {
        await openDiagram(rows);
        await pressButton('Chọn nhiều');
        await userEvent.press(screen.getByRole('checkbox', { name: 'Chọn Món 2 bạc' }));
        await userEvent.press(screen.getByRole('checkbox', { name: 'Chọn mã thay thế SUCCESSOR' }));
        await pressButton(/^Thêm 2 món · 30\.000/);
        expect(getCartQuantities()).toEqual({ SILVER: 1, SUCCESSOR: 2 });
    });
});

test('an unsold part opens a chat about its callout', async () => {
    const { diagram } = await openDiagram([buildRow(4, { offer: null })]);
    await pressButton('Hỏi đại lý về Món 4');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'ChatThread',
        params: { diagramId: diagram.id, calloutNo: 4 }
    });
});

test('a viewed diagram opens offline after a restart', async () => {
    const app = await openDiagram([buildRow(1)]);
    await app.setOnline(false);
    await app.restart(app.path);
    expect(await screen.findByText('Món 1')).toBeOnTheScreen();
});

test('panning 80 callouts does not render the list', async () => {
    await openDiagram(Array.from({ length: 80 }, (_, index) => buildRow(index + 1)));
    jest.mocked(PartsList).mockClear();
    act(() => {
        fireGestureHandler(getByGestureTestId('diagram-pinch'), [
            { state: State.BEGAN },
            { state: State.ACTIVE, scale: 1 },
            { scale: 2, focalX: 6, focalY: 6 }
        ]);
        fireGestureHandler(getByGestureTestId('diagram-pan'), [
            { state: State.BEGAN },
            { state: State.ACTIVE, translationX: 0 },
            { translationX: -206, translationY: -106 }
        ]);
    });
    expect(PartsList).not.toHaveBeenCalled();

    // Callout 56 is the middle of the image, which the gestures have moved to this point.
    await act(async () =>
        fireGestureHandler(getByGestureTestId('diagram-tap'), [{ state: State.ACTIVE, x: 200, y: 200 }])
    );
    expect(await screen.findByRole('button', { name: 'Số 56: Món 56', selected: true })).toBeOnTheScreen();
    expect(PartsList).toHaveBeenCalled();
});
