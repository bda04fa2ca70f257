import type { DevServer } from '../../../dev/server/dev-server';
import { getScheduledJob } from '../../src/jobs';
import { runScheduledJob } from '../../src/services/jobs';

/** Runs a scheduled job on the server's clock and returns the number of records that it processed. */
export function runJob(server: DevServer, name: string) {
    return runScheduledJob(server.context, getScheduledJob(name));
}
