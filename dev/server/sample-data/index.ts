import { subYears } from 'date-fns/subYears';
import { sql } from 'kysely';
import { createLogger } from '../../../server/src/config';
import { runInTransaction, type Context } from '../../../server/src/context';
import { createDiskFileStorage } from '../../../server/src/gateways';
import { createRuntime, prepareDatabase } from '../../../server/src/runtime';
import { recordAudit } from '../../../server/src/services/audit';
import { updateSettings } from '../../../server/src/services/settings';
import { createAdjustableClock, type AdjustableClock } from '../adjustable-clock';
import { seedAddresses } from './addresses';
import { seedBusiness } from './business';
import { seedCatalog } from './catalog';
import { seedChat } from './chat';
import { seedDiagrams } from './diagrams';
import { settleNotifications } from './notifications';
import { seedOrders } from './orders';
import { seedPartners } from './partners';
import { seedSearch } from './search';
import { seedStoreApplications } from './store-applications';
import { seedStores } from './stores';
import { seedUsers } from './users';
import { seedVehicles } from './vehicles';
import { seedVouchers } from './vouchers';

/** In dependency order, with the most recent activity last, because ledgers and inboxes list by insertion order. */
const SEEDERS = [
    seedVehicles,
    seedCatalog,
    seedDiagrams,
    seedSearch,
    seedAddresses,
    seedStoreApplications,
    seedPartners,
    seedBusiness,
    seedVouchers,
    seedOrders,
    seedChat,
    settleNotifications
];

async function loadSampleData(context: Context, clock: AdjustableClock): Promise<void> {
    clock.set(subYears(new Date(), 1));
    const { actors, otherBuyers } = await seedUsers(context);
    const stores = await seedStores(context, actors);
    await updateSettings(context, actors.admin, { hotline: '19000000' });
    // Completes the panel's first-day checklist.
    await recordAudit(context, {
        actorId: actors.admin.userId,
        action: 'settings.test_mail',
        entityId: 'settings',
        entityLabel: 'Cài đặt'
    });
    for (const seedArea of SEEDERS) {
        clock.reset();
        await seedArea({ ...context, clock, actors, otherBuyers, stores });
    }
}

/** Migrates the database and, if it has no users yet, fills it with the sample data. */
export async function prepareSampleDatabase(databaseUrl: string, filesDirectory: string): Promise<void> {
    const logger = createLogger('warn', process.stderr);
    await prepareDatabase(databaseUrl, logger);
    const clock = createAdjustableClock();
    const { context, close } = await createRuntime(
        { databaseUrl, databasePoolSize: 4, rateLimitFactor: 1000 },
        { clock, logger, files: createDiskFileStorage(filesDirectory) }
    );
    try {
        if (await context.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
        console.log('Loading the sample data...');
        await runInTransaction(context, (context) => loadSampleData(context, clock));
        await sql`vacuum analyze`.execute(context.db);
    } finally {
        await close();
    }
}
