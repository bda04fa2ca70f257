import type { SampleContext } from './sample-context';

export async function seedSearch(_context: SampleContext): Promise<void> {}
