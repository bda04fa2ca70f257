import type { Page } from '@playwright/test';
import { runImportJob } from '../../server/src/services/imports';
import type { TestServer } from '../../server/test/support';

/** Does the job worker's part of the import step that the open panel page has started. */
export async function finishImportStep(page: Page, server: TestServer) {
    await page.getByRole('progressbar', { name: 'Tiến độ', exact: true }).waitFor({ state: 'attached' });
    await runImportJob(server.context, new URL(page.url()).pathname.split('/').at(-1)!);
}
