import type { SampleContext } from './sample-context';

export async function seedVouchers(_context: SampleContext): Promise<void> {}
