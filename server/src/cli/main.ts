import { Command } from 'commander';
import { exitWithError } from '../exit-with-error';
import { checkBooksCommand } from './check-books.command';
import { createAdminCommand } from './create-admin.command';
import { importCatalogCommand } from './import-catalog.command';
import { migrateCommand } from './migrate.command';
import { runJobCommand } from './run-job.command';

await new Command('kho-zin')
    .description('Operator commands. Each reads DATABASE_URL and prints its result as JSON.')
    .addCommand(migrateCommand)
    .addCommand(createAdminCommand)
    .addCommand(runJobCommand)
    .addCommand(checkBooksCommand)
    .addCommand(importCatalogCommand)
    .parseAsync()
    .catch(exitWithError);
