import type { Translation } from '../translation';
import type { stores as vietnamese } from '../vi/stores';

export const stores: Translation<typeof vietnamese> = {
    header: { caption: 'Dealer mode', suspendedCaption: 'Dealer · Suspended', switchToBuying: 'Switch to buying' }
};
