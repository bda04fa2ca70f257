import type { SampleContext } from './sample-context';

export async function seedOrders(_context: SampleContext): Promise<void> {}
