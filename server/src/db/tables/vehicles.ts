import type { BodyStyle } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { Timestamp } from './column-types';

export interface VehiclesTables {
    makers: { id: Generated<number>; name: string; nameKey: string };
    modelLines: {
        id: Generated<number>;
        makerId: number | null;
        name: string;
        nameKey: string;
        bodyStyle: Generated<BodyStyle>;
        imageId: string | null;
        sortOrder: Generated<number>;
    };
    modelCodes: {
        code: string;
        modelLineId: number;
        name: string;
        nameKey: Generated<string>;
        yearFrom: number;
        yearTo: number | null;
        engineCc: number | null;
        imageId: string | null;
    };
    savedBikes: {
        id: string;
        userId: string;
        modelCode: string;
        nickname: string;
        year: number | null;
        isPrimary: boolean;
        createdAt: Timestamp;
    };
}
