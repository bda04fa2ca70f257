import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { prepareSampleDatabase } from '../../dev/server/sample-data';

function buildBundles() {
    // Without EXPO_PUBLIC_API_URL the export calls its own origin, so one export serves every worker's server.
    const env = { ...process.env, EXPO_PUBLIC_API_URL: undefined };
    execFileSync('npm', ['run', '-s', 'build', '-w', 'dev/mobile', '-w', 'panel', '-w', 'server'], {
        env,
        stdio: 'inherit'
    });
}

function publishTemplate(databaseUrl: string, filesDirectory: string) {
    process.env.TEMPLATE_DATABASE_URL = databaseUrl;
    process.env.TEMPLATE_FILES_DIRECTORY = filesDirectory;
}

/**
 * Builds app, panel and server, and fills the template database that each worker clones. SKIP_WEB_BUILD=1 reuses the
 * last builds. SAMPLE_DATABASE_URL names an idle database that already holds the sample data, with its files in
 * FILES_DIRECTORY.
 */
export default async function setUpBrowserTests() {
    const { SKIP_WEB_BUILD, SAMPLE_DATABASE_URL, FILES_DIRECTORY = '.data/files' } = process.env;
    if (SKIP_WEB_BUILD !== '1') buildBundles();
    if (SAMPLE_DATABASE_URL) return publishTemplate(SAMPLE_DATABASE_URL, FILES_DIRECTORY);

    const databaseUrl = await createTemporaryDatabase();
    const filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'kho-zin-files-'));
    const deleteTemplate = () => Promise.all([dropDatabase(databaseUrl), rm(filesDirectory, { recursive: true })]);
    try {
        await prepareSampleDatabase(databaseUrl, filesDirectory);
    } catch (error) {
        await deleteTemplate();
        throw error;
    }
    publishTemplate(databaseUrl, filesDirectory);
    return deleteTemplate;
}
