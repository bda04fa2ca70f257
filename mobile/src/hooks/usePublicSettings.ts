import { settingsRoutes, type PublicSettings } from '@kho-zin/contract';
import { useApiQuery } from './useApiQuery';

/** Returns the platform's public settings, or undefined until they have loaded. */
export function usePublicSettings(): PublicSettings | undefined {
    return useApiQuery(settingsRoutes.getPublicSettings, {}, { persist: true }).data;
}
