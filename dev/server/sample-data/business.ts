import type { SampleContext } from './sample-context';

export async function seedBusiness(_context: SampleContext): Promise<void> {}
