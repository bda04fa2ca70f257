import { chatRoutes } from '@kho-zin/contract';
import { createStore, setUpTestServer } from '../support';
import { createOrderFixture } from '../support/orders';

const server = setUpTestServer();

test("staff open the same conversation from an order as the order's buyer does", async () => {
    const { store, staff, buyer, order } = await createOrderFixture(server);
    const { id } = await staff.call(chatRoutes.openOrderConversation, { body: { orderId: order.id } });
    expect(await buyer.call(chatRoutes.openConversation, { body: { storeId: store.id } })).toMatchObject({ id });
});

test("staff cannot open a conversation from another store's order", async () => {
    const [{ order }, otherStore] = await Promise.all([createOrderFixture(server), createStore(server)]);
    const request = { body: { orderId: order.id } };
    expect(await otherStore.owner.callExpectingError(chatRoutes.openOrderConversation, request)).toMatchObject({
        code: 'forbidden'
    });
});
