import { vehicleRoutes, type ModelCode, type SavedBike } from '@kho-zin/contract';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openSignInFlow } from '../../src/navigation/signInFlow';
import { useGuestBikesStore } from '../../src/stores/guestBikesStore';
import { ApiError } from '../../src/utils/ApiError';
import { getBikeFit } from '../../src/utils/bikeFit';
import type { FakeServer } from '../support/fakeServer';
import { fillField, submitSignIn } from '../support/forms';
import { renderApp } from '../support/renderApp';
import { buildUser } from '../support/users';

const MODEL: ModelCode = {
    code: 'K44',
    name: 'Vision 110',
    modelLine: 'Vision',
    yearFrom: 2014,
    yearTo: 2020,
    engineCc: 110,
    bodyStyle: 'scooter',
    imageUrl: null,
    diagramCount: 10
};
const NEWER_MODEL = { ...MODEL, code: 'K2C', yearFrom: 2021, yearTo: null };

function serveSavedBikes({ api }: FakeServer) {
    const items: SavedBike[] = [];
    api.handle(vehicleRoutes.listModelCodes, () => ({ items: [NEWER_MODEL, MODEL], nextCursor: null }));
    api.handle(vehicleRoutes.listSavedBikes, () => ({ items, nextCursor: null }));
    api.handle(vehicleRoutes.mergeGuestBikes, ({ body }) => {
        items.push(...body.bikes.map(({ modelCode, ...bike }) => ({ ...bike, model: MODEL })));
        return { items, nextCursor: null };
    });
}

async function addBike(nickname: string) {
    await userEvent.press(await screen.findByRole('button', { name: /Mã xe K44/ }));
    await fillField('Tên gợi nhớ', nickname);
    await userEvent.press(screen.getByRole('button', { name: 'Lưu xe' }));
}

test('a year narrows the model codes of a line', async () => {
    await renderApp({ path: 'lines/Vision', prepare: serveSavedBikes });
    await userEvent.press(await screen.findByRole('tab', { name: '2019' }));
    expect(screen.getByRole('button', { name: /Mã xe/ })).toHaveTextContent(/K44/);
});

test("a guest's bike survives a restart", async () => {
    const app = await renderApp({ path: 'bikes?isAdding=true', prepare: serveSavedBikes });
    await addBike('Xe đi làm');
    await app.restart('bikes');
    expect(await screen.findByText('Xe đi làm')).toBeOnTheScreen();
});

test("a guest's bike moves to the account at sign-in", async () => {
    const app = await renderApp({ path: 'bikes?isAdding=true', prepare: serveSavedBikes });
    await addBike('Xe đi làm');
    const user = buildUser();
    app.api.users.push(user);
    act(() => openSignInFlow(() => undefined));
    await submitSignIn(user);

    await waitFor(() => expect(useGuestBikesStore.getState().bikes).toEqual([]));
    expect(await screen.findByText('Xe đi làm')).toBeOnTheScreen();
    expect(app.api.getRequests(vehicleRoutes.mergeGuestBikes)).toHaveLength(1);
});

test('a failed save is shown and keeps the nickname', async () => {
    const app = await renderApp({ user: buildUser(), path: 'bikes?isAdding=true', prepare: serveSavedBikes });
    app.api.handle(vehicleRoutes.saveBike, () => {
        throw new ApiError('too_many_bikes', { max: 30 });
    });
    await addBike('Xe đi làm');
    expect(await screen.findByText(/tối đa 30 xe/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tên gợi nhớ')).toHaveDisplayValue('Xe đi làm');
});

test.each([
    ['its model code', { modelLines: ['Vision'], models: [MODEL] }, 'fits'],
    ['only its line', { modelLines: ['Vision'], models: [] }, 'fitsLine'],
    ['another generation of its line', { modelLines: ['Vision'], models: [NEWER_MODEL] }, 'notListed'],
    ['another line', { modelLines: ['Lead'], models: [] }, 'notListed']
])('the fit of a bike to a part that names %s', (_description, fitment, expectedFit) => {
    expect(getBikeFit(MODEL, fitment)).toBe(expectedFit);
});
