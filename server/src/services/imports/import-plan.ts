import type { Context } from '../../context';

/** `fraction` runs from 0 to 1 within one step. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

/** Writes the good rows, in the transaction in which they were planned. It can still reject a row. */
export type ImportPlan = (context: Context, actorId: string | null, onProgress: ProgressListener) => Promise<void>;
