import { sumAmounts } from '@kho-zin/contract';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import { requireFound } from '../../../../server/src/errors';
import { placeOrders } from '../../../../server/src/services/checkout';
import { getOrder } from '../../../../server/src/services/orders';
import { adjustPoints } from '../../../../server/src/services/points';
import type { SampleContext } from '../sample-context';
import { buildCart, findAssortment } from './carts';
import { ORDER_PLANS, type OrderPlan } from './plans';
import { CANCEL } from './steps';

const UNREAD_NOTIFICATION_HOURS = 3;

interface ScheduledTask {
    time: number;
    run(): Promise<unknown>;
}

function scheduleOrder(
    context: SampleContext,
    plan: OrderPlan,
    planIndex: number,
    assortments: string[][]
): ScheduledTask[] {
    const [ageDays, buyerKey, storeIndex, payMethod, steps, pointsUsed = 0] = plan;
    const { actors, otherBuyers, stores, clock } = context;
    const buyer = requireFound(
        typeof buyerKey === 'number' ? otherBuyers[buyerKey] : actors[buyerKey],
        `Buyer ${buyerKey}`
    );
    const staff = requireFound(stores[storeIndex], `Store ${storeIndex}`).owner;
    let orderId: string;

    async function placeOrder(): Promise<void> {
        // Points that stay spent are granted first, so that every account keeps its opening balance.
        if (pointsUsed > 0 && !steps.includes(CANCEL)) {
            const grant = { userId: buyer.userId, delta: pointsUsed, note: 'Quà tặng khách hàng thân thiết' };
            await adjustPoints(context, actors.admin, grant, null);
        }
        const cart = await buildCart(context, buyer, assortments[storeIndex] ?? [], planIndex);
        const { orders } = await placeOrders(context, buyer, { ...cart, payMethod, pointsUsed });
        orderId = requireFound(orders[0], `The order of plan ${planIndex}`).id;
    }

    // The steps of a recent order are compressed, so that all of them lie in the past.
    const ageMs = ageDays * millisecondsInDay;
    const hourMs = Math.min(millisecondsInHour, ageMs / (sumAmounts(steps.map((step) => step.delayHours)) + 1));
    let time = clock.now().getTime() - ageMs;
    const tasks: ScheduledTask[] = [{ time, run: placeOrder }];
    for (const step of steps) {
        time += step.delayHours * hourMs;
        tasks.push({
            time,
            run: async () => step.run({ context, buyer, staff, order: await getOrder(context, staff, orderId) })
        });
    }
    return tasks;
}

export async function seedOrders(context: SampleContext): Promise<void> {
    const { db, clock, stores } = context;
    const readCutoff = subHours(clock.now(), UNREAD_NOTIFICATION_HOURS);
    const assortments: string[][] = [];
    for (const store of stores) assortments.push(await findAssortment(context, store.id));

    // In time order across all orders, because ledgers and inboxes list their entries in insertion order.
    const tasks = ORDER_PLANS.flatMap((plan, index) => scheduleOrder(context, plan, index, assortments));
    for (const task of tasks.toSorted((first, second) => first.time - second.time)) {
        clock.set(new Date(task.time));
        await task.run();
    }
    await db
        .updateTable('notifications')
        .set({ readAt: readCutoff })
        .where('createdAt', '<', readCutoff.toISOString())
        .execute();
    await db.updateTable('notifications').set({ isMailPending: false }).execute();
}
