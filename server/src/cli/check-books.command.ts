import { Command } from 'commander';

export const checkBooksCommand = new Command('check-books');
