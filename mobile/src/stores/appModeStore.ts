import { createAccountStore } from './createAccountStore';

export type AppMode = 'buyer' | 'dealer' | 'partner';

/** The mode of the most recently focused tab. The app reopens in it. */
export const useAppModeStore = createAccountStore<{ mode: AppMode }>('appMode', () => ({ mode: 'buyer' }));
