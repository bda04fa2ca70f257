import { Command } from 'commander';

export const importCatalogCommand = new Command('import-catalog');
