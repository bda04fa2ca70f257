import { tsImport } from 'tsx/esm/api';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase() {
    const { createMigratedDatabase } = await tsImport('./migrated-database.ts', import.meta.url);
    globalThis.templateDatabase = await createMigratedDatabase();
    process.env.TEMPLATE_DATABASE_URL = globalThis.templateDatabase.url;
}
