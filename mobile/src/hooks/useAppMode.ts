import { isActivePartnerStatus, isActiveStoreStatus, type User } from '@kho-zin/contract';
import { navigationRef } from '../navigation/navigationRef';
import { useAppModeStore, type AppMode } from '../stores/appModeStore';
import { useCurrentUser } from './useCurrentUser';

const FIRST_TAB_NAMES = { buyer: 'Home', dealer: 'DealerOrders', partner: 'PartnerRedeem' } as const;

interface AppModeControls {
    mode: AppMode;
    availableModes: AppMode[];
    /** Opens the first tab of `mode`. Navigating to any tab by name also switches to that tab's mode. */
    switchMode: (mode: AppMode) => void;
}

/** A suspended store or partner keeps its mode, to finish open orders and to read its history. */
function getAvailableModes(user: User | null): AppMode[] {
    const modes: AppMode[] = ['buyer'];
    if (isActiveStoreStatus(user?.store?.status)) modes.push('dealer');
    if (isActivePartnerStatus(user?.partner?.status)) modes.push('partner');
    return modes;
}

function switchMode(mode: AppMode): void {
    navigationRef.navigate(FIRST_TAB_NAMES[mode]);
}

export function useAppMode(): AppModeControls {
    const availableModes = getAvailableModes(useCurrentUser());
    const storedMode = useAppModeStore((state) => state.mode);
    return { mode: availableModes.includes(storedMode) ? storedMode : 'buyer', availableModes, switchMode };
}
