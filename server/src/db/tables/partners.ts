import type { PartnerRole, PartnerStatus } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { Timestamp } from './column-types';

export interface PartnersTables {
    partners: {
        id: string;
        partnerCode: string | null;
        name: string;
        foldedName: string;
        status: PartnerStatus;
        statusReason: string | null;
        statusChangedAt: Timestamp;
        province: string;
        ward: string;
        street: string;
        phone: string;
        openingHours: string;
        note: Generated<string>;
        /** The redemptions that are not reversed. */
        installationCount: Generated<number>;
        /** Counts the edits of the application and the listing. */
        version: Generated<number>;
        createdAt: Timestamp;
    };
    partnerMembers: { userId: string; partnerId: string; role: PartnerRole; createdAt: Timestamp };
    /** `partnerId` is null until an application with the photo is submitted. */
    partnerPhotos: { fileId: string; uploaderId: string; partnerId: string | null };
    consultants: {
        id: string;
        name: string;
        specialty: string;
        phone: string;
        workingHours: string;
        sortOrder: number;
        active: boolean;
        searchText: string;
        version: Generated<number>;
    };
}
