import type {
    ImportCounts,
    ImportKind,
    ImportOutcome,
    ImportRow,
    ImportSheet,
    ImportStatus,
    SheetLayout
} from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { Json, NullableJson, Timestamp } from './column-types';

export interface ImportsTables {
    imports: {
        id: string;
        kind: ImportKind;
        storeId: string | null;
        fileId: string;
        fileName: string;
        sheets: Json<ImportSheet[]>;
        layouts: Json<SheetLayout[]>;
        status: ImportStatus;
        progressPercent: Generated<number>;
        counts: NullableJson<ImportCounts>;
        failureText: string | null;
        /** Whoever started the latest step. */
        actorId: string | null;
        createdAt: Timestamp;
    };
    importRows: { importId: string; outcome: ImportOutcome; position: number; result: Json<ImportRow> };
}
