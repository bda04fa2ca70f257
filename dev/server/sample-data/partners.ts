import type { SampleContext } from './sample-context';

export async function seedPartners(_context: SampleContext): Promise<void> {}
