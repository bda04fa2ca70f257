import type { SampleContext } from './sample-context';

export async function seedCatalog(_context: SampleContext): Promise<void> {}
