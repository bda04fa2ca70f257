import { Command } from 'commander';
import { coreEnvironmentSchema, readEnvironment } from '../config';
import { prepareDatabase } from '../runtime';
import { commandLogger, printResult } from './command-context';

export const migrateCommand = new Command('migrate')
    .description('apply the pending database migrations')
    .action(async () => {
        const { DATABASE_URL } = readEnvironment(coreEnvironmentSchema);
        printResult({ applied: await prepareDatabase(DATABASE_URL, commandLogger) });
    });
