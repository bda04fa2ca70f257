import type { SampleContext } from './sample-context';

export async function seedVehicles(_context: SampleContext): Promise<void> {}
