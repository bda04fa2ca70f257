import { Argument, Command } from 'commander';
import { requireFound } from '../errors';
import { SCHEDULED_JOBS } from '../jobs';
import { runScheduledJob } from '../services/jobs';
import { runCommand } from './command-context';

export const runJobCommand = new Command('run-job')
    .description('run a scheduled job now')
    .addArgument(new Argument('<name>', 'the job').choices(SCHEDULED_JOBS.map((job) => job.name)))
    .action((name: string) => {
        const job = requireFound(
            SCHEDULED_JOBS.find((candidate) => candidate.name === name),
            `Job ${name}`
        );
        return runCommand(async (context) => ({ job: name, processed: await runScheduledJob(context, job) }));
    });
