import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { registrationSchema } from '@kho-zin/contract';
import { Command } from 'commander';
import { parseInput } from '../middleware/validation';
import { createAccount } from '../services/auth';
import { runCommand } from './command-context';

const GENERATED_PASSWORD_BYTES = 15;

export const createAdminCommand = new Command('create-admin')
    .description('create an admin account and print its generated password')
    .argument('<login>', 'e-mail address or mobile number')
    .option('--name <name>', 'display name', 'Quản trị viên')
    .option('--password-stdin', 'read the password from standard input instead of generating one')
    .action(async (login: string, options: { name: string; passwordStdin?: boolean }) => {
        const generatedPassword = options.passwordStdin
            ? undefined
            : randomBytes(GENERATED_PASSWORD_BYTES).toString('base64url');
        const password = generatedPassword ?? (await text(process.stdin)).replace(/\r?\n$/, '');
        const registration = parseInput(registrationSchema, { login, password, displayName: options.name }, 'admin');
        await runCommand(async (context) => ({
            id: await createAccount(context, registration, { isAdmin: true }),
            login: registration.login,
            password: generatedPassword
        }));
    });
