import type { DiagramRowInput, DiagramSection, DiagramSpot } from '@kho-zin/contract';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from './column-types';

interface DiagramHeadingColumns {
    id: string;
    modelCode: string;
    section: DiagramSection;
    /** The maker's number of the group, such as E-12. */
    groupCode: string;
    name: string;
    /** The group code and the name. */
    foldedName: string;
    /** Orders a model's groups: engine before frame, and E-2 before E-12. */
    sortKey: string;
}

export interface DiagramsTables {
    diagramImages: { fileId: string; lastUsedAt: Timestamp };
    diagramDrafts: DiagramHeadingColumns & {
        imageId: string | null;
        spots: JSONColumnType<DiagramSpot[], string | undefined>;
        rows: JSONColumnType<DiagramRowInput[], string | undefined>;
        /** The image was replaced after callouts were placed. */
        needsReview: Generated<boolean>;
        version: Generated<number>;
        updatedAt: Timestamp;
    };
    /** Published diagrams only. */
    diagrams: DiagramHeadingColumns & {
        draftVersion: number;
        imageId: string;
        spots: JSONColumnType<DiagramSpot[]>;
        /** The number of distinct callout numbers. */
        partCount: number;
    };
    diagramRows: {
        diagramId: string;
        rowIndex: number;
        calloutNo: number;
        partNo: string;
        partKey: string;
        name: string;
        foldedName: string;
        /** Units fitted to one bike. */
        quantity: number;
        /** What distinguishes this variant, such as a color or a range of years. */
        note: string;
    };
}
