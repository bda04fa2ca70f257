import type { SampleContext } from './sample-context';

export async function seedStoreApplications(_context: SampleContext): Promise<void> {}
