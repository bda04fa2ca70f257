import { Command } from 'commander';
import { findBookBreaches } from '../services/books';
import { runCommand } from './command-context';

export const checkBooksCommand = new Command('check-books')
    .description('check the invariants of money, points and stock; exits with 1 on a breach')
    .action(() =>
        runCommand(async ({ db }) => {
            const breaches = await findBookBreaches(db);
            if (breaches.length > 0) process.exitCode = 1;
            return { ok: breaches.length === 0, breaches };
        })
    );
