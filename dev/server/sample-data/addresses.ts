import type { SampleContext } from './sample-context';

export async function seedAddresses(_context: SampleContext): Promise<void> {}
