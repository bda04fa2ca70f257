import type { SampleContext } from './sample-context';

export async function seedDiagrams(_context: SampleContext): Promise<void> {}
