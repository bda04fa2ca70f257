import {
    batchActionSchema,
    isFulfillmentStatus,
    isOpenOrderStatus,
    isUnconfirmedStatus,
    MAX_PROOF_PHOTOS,
    orderActionSchema,
    proofActionSchema,
    type BatchAction,
    type OrderAction,
    type ProofAction
} from '@kho-zin/contract';
import { AppError } from '../../errors';
import { requireParty, type Actor, type Party } from '../access';
import type { EventAuthor } from './order-event';
import { hasRemainingUnits, isDispatched, type BatchRecord, type OrderRecord, type ProofRecord } from './order-record';

// One set of rules guards every change and fills the `actions` lists from which screens draw their buttons.

interface ActionRule {
    parties: Party[];
    isPossible: boolean;
}

const BUYER: Party[] = ['buyer'];
const STORE: Party[] = ['staff', 'admin'];

function getOrderRules(order: OrderRecord): Record<OrderAction, ActionRule> {
    const { status, due } = order;
    const isVietQr = order.payMethod === 'vietqr';
    // A transfer can arrive after the cancellation; accepting it makes a refund owed.
    const acceptsTransfer = due > 0 || (isVietQr && status === 'cancelled');
    const photoCount = order.proofs.filter((proof) => proof.claimedAmount !== null).length;
    return {
        pay: { parties: BUYER, isPossible: status === 'pending_payment' },
        upload_proof: { parties: BUYER, isPossible: isVietQr && acceptsTransfer && photoCount < MAX_PROOF_PHOTOS },
        rate: { parties: BUYER, isPossible: status === 'delivered' && order.review === null },
        confirm: { parties: STORE, isPossible: status === 'awaiting_confirmation' && (!isVietQr || due <= 0) },
        create_batch: { parties: STORE, isPossible: isFulfillmentStatus(status) && hasRemainingUnits(order) },
        record_transfer: { parties: STORE, isPossible: acceptsTransfer },
        record_cash: { parties: STORE, isPossible: order.codToCollect > 0 },
        pay_refund: { parties: STORE, isPossible: due < 0 },
        close_units: { parties: STORE, isPossible: isOpenOrderStatus(status) && hasRemainingUnits(order) },
        cancel: { parties: BUYER, isPossible: isUnconfirmedStatus(status) },
        decline: { parties: STORE, isPossible: isUnconfirmedStatus(status) || status === 'confirmed' },
        return: { parties: ['admin'], isPossible: status === 'delivered' }
    };
}

function getProofRules(order: OrderRecord, proof: ProofRecord): Record<ProofAction, ActionRule> {
    const isWaiting = proof.status === 'submitted';
    return {
        approve: { parties: STORE, isPossible: isWaiting },
        reject: { parties: STORE, isPossible: isWaiting },
        delete:
            proof.kind === 'points'
                ? {
                      parties: ['buyer', 'admin'],
                      isPossible: proof.status === 'approved' && isUnconfirmedStatus(order.status)
                  }
                : { parties: BUYER, isPossible: isWaiting }
    };
}

function getBatchRules(order: OrderRecord, batch: BatchRecord): Record<BatchAction, ActionRule> {
    const isPreparing = batch.status === 'preparing';
    const hasContact = order.address !== null;
    return {
        ship: { parties: STORE, isPossible: isPreparing },
        deliver: { parties: ['buyer', ...STORE], isPossible: batch.status === 'shipped' },
        record_cash: {
            parties: STORE,
            isPossible: isDispatched(batch) && batch.codAmount > 0 && !batch.isCodCollected
        },
        edit: { parties: STORE, isPossible: isPreparing },
        attach_handover: { parties: STORE, isPossible: hasContact },
        print_handover: { parties: STORE, isPossible: hasContact },
        return: { parties: STORE, isPossible: batch.status === 'shipped' },
        delete: { parties: STORE, isPossible: isPreparing }
    };
}

function filterAllowedActions<Action extends string>(
    actions: Action[],
    rules: Record<Action, ActionRule>,
    parties: Party[]
): Action[] {
    return actions.filter(
        (action) => rules[action].isPossible && rules[action].parties.some((party) => parties.includes(party))
    );
}

export function listOrderActions(order: OrderRecord, parties: Party[]): OrderAction[] {
    return filterAllowedActions(orderActionSchema.options, getOrderRules(order), parties);
}

export function listProofActions(order: OrderRecord, proof: ProofRecord, parties: Party[]): ProofAction[] {
    return filterAllowedActions(proofActionSchema.options, getProofRules(order, proof), parties);
}

export function listBatchActions(order: OrderRecord, batch: BatchRecord, parties: Party[]): BatchAction[] {
    return filterAllowedActions(batchActionSchema.options, getBatchRules(order, batch), parties);
}

function enforceRule(actor: Actor, order: OrderRecord, rule: ActionRule, description: string): EventAuthor {
    const party = requireParty(actor, order, rule.parties);
    if (!rule.isPossible) {
        throw new AppError(
            'order_state_conflict',
            `Action ${description} is not possible: order ${order.code} has status ${order.status} and due ${order.due}.`,
            { status: order.status }
        );
    }
    return { party, actorId: actor.userId };
}

export function authorizeOrderAction(actor: Actor, order: OrderRecord, action: OrderAction): EventAuthor {
    return enforceRule(actor, order, getOrderRules(order)[action], `"${action}"`);
}

export function authorizeProofAction(
    actor: Actor,
    order: OrderRecord,
    proof: ProofRecord,
    action: ProofAction
): EventAuthor {
    const description = `"${action}" on a proof with status ${proof.status}`;
    return enforceRule(actor, order, getProofRules(order, proof)[action], description);
}

export function authorizeBatchAction(
    actor: Actor,
    order: OrderRecord,
    batch: BatchRecord,
    action: BatchAction
): EventAuthor {
    const description = `"${action}" on a batch with status ${batch.status}`;
    return enforceRule(actor, order, getBatchRules(order, batch)[action], description);
}
