import type { PartnerRole, PartnerStatus } from '@kho-zin/contract';
import type { Timestamp } from './column-types';

export interface PartnersTables {
    partners: {
        id: string;
        partnerCode: string | null;
        name: string;
        foldedName: string;
        status: PartnerStatus;
        province: string;
        ward: string;
        street: string;
        phone: string;
        createdAt: Timestamp;
    };
    partnerMembers: { userId: string; partnerId: string; role: PartnerRole; createdAt: Timestamp };
}
