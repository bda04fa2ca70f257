import type { SampleContext } from './sample-context';

export async function seedChat(_context: SampleContext): Promise<void> {}
