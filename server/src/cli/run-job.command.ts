import { Argument, Command } from 'commander';
import { getScheduledJob, SCHEDULED_JOBS } from '../jobs';
import { runScheduledJob } from '../services/jobs';
import { runCommand } from './command-context';

export const runJobCommand = new Command('run-job')
    .description('run a scheduled job now')
    .addArgument(new Argument('<name>', 'the job').choices(SCHEDULED_JOBS.map((job) => job.name)))
    .action((name: string) =>
        runCommand(async (context) => ({ job: name, processed: await runScheduledJob(context, getScheduledJob(name)) }))
    );
