import { storeRoutes } from '@kho-zin/contract';
import {
    findVerifiedStores,
    getOwnStore,
    getStorefront,
    joinStore,
    readStoreLicense,
    replaceStoreLicense,
    resubmitStoreApplication,
    submitStoreApplication,
    withdrawStoreApplication
} from '../../services/stores';
import { handleRoute } from '../route-handler';

export const storeUserHandlers = [
    handleRoute(storeRoutes.listStores, ({ context, query }) => findVerifiedStores(context.db, query)),
    handleRoute(storeRoutes.getStorefront, ({ context, params }) => getStorefront(context, params.id)),
    handleRoute(storeRoutes.getStoreLicense, ({ context, actor, params, query }) =>
        readStoreLicense(context, actor, params, query.variant)
    ),
    handleRoute(storeRoutes.getOwnStore, async ({ context, actor }) => ({
        store: await getOwnStore(context, actor.userId)
    })),
    handleRoute(storeRoutes.submitStoreApplication, ({ context, actor, body, file, idempotencyKey }) =>
        submitStoreApplication(context, actor, { identity: body, licenseBytes: file.bytes }, idempotencyKey)
    ),
    handleRoute(storeRoutes.resubmitStoreApplication, ({ context, actor, body }) =>
        resubmitStoreApplication(context, actor, body)
    ),
    handleRoute(storeRoutes.replaceStoreLicense, ({ context, actor, file }) =>
        replaceStoreLicense(context, actor, file.bytes)
    ),
    handleRoute(storeRoutes.withdrawStoreApplication, ({ context, actor }) => withdrawStoreApplication(context, actor)),
    handleRoute(storeRoutes.joinStore, ({ context, actor, body, clientAddress }) =>
        joinStore(context, actor, body.code, clientAddress)
    )
];
