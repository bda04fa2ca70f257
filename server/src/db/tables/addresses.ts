import type { DeliveryAddress } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { Timestamp } from './column-types';

export interface AddressesTables {
    savedAddresses: DeliveryAddress & {
        id: string;
        userId: string;
        isDefault: Generated<boolean>;
        createdAt: Timestamp;
    };
}
