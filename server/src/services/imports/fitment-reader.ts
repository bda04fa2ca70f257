import { getNameKey, listingFieldsSchema } from '@kho-zin/contract';
import type { Context } from '../../context';
import { mergeFitment, type Fitment, type FitmentIndex } from '../catalog';
import { findModelLineId } from '../vehicles';
import type { ListingRow } from './listing-row';

/** More new lines than this means that some other column was taken for the model line. */
const MAX_NEW_MODEL_LINES = 300;

export interface RowFitment extends Fitment {
    /** Lines that do not exist yet; applying the import creates them. */
    newLineNames: string[];
}

function readList(row: ListingRow, field: 'modelLines' | 'modelCodes'): string[] | undefined {
    const entries = row.isCleared(field)
        ? []
        : row
              .readText(field)
              ?.split(/[,;|\n]/)
              .filter((entry) => /[a-z\d]/i.test(entry));
    return row.validate(field, listingFieldsSchema.shape[field], entries);
}

export class FitmentReader {
    /** Undefined for a name that is known to be new. */
    private readonly lineIdsByName: Map<string, number | undefined>;
    private readonly newLineKeys = new Set<string>();

    constructor(
        private readonly context: Context,
        private readonly index: FitmentIndex
    ) {
        this.lineIdsByName = new Map([...index.lineNamesById].map(([id, name]) => [name, id]));
    }

    /** Returns `current` with the row's model lines and codes, and records what differs. */
    async readFitment(row: ListingRow, current: Fitment): Promise<RowFitment> {
        const modelCodes = readList(row, 'modelCodes');
        const unknownCode = modelCodes?.find((code) => !this.index.lineIdsByModelCode.has(code));
        if (unknownCode) row.reject('modelCodes', `Chưa có mã xe “${unknownCode}”. Hãy nhập bảng mã xe trước`);

        const lineNames = readList(row, 'modelLines')?.flatMap((name) => this.splitLineName(name));
        for (const name of lineNames ?? []) if (!this.lineIdsByName.has(name)) await this.lookUpLine(row, name);
        const modelLineIds = lineNames?.flatMap((name) => this.lineIdsByName.get(name) ?? []);
        const newLineNames = lineNames?.filter((name) => !this.lineIdsByName.get(name)) ?? [];

        const fitment = mergeFitment(current, { modelLineIds, modelCodes }, this.index);
        row.recordChange('modelLines', this.formatLines(current), this.formatLines(fitment, newLineNames));
        row.recordChange('modelCodes', current.modelCodes.toSorted().join(', '), fitment.modelCodes.join(', '));
        return { ...fitment, newLineNames };
    }

    /** "Wave/Dream" names two lines, unless a line has exactly that name. */
    private splitLineName(name: string): string[] {
        return this.lineIdsByName.has(name) ? [name] : name.split(/ ?\/ ?/).filter(getNameKey);
    }

    private async lookUpLine(row: ListingRow, name: string): Promise<void> {
        if (this.newLineKeys.size >= MAX_NEW_MODEL_LINES) {
            return row.reject(
                'modelLines',
                `Mỗi tệp chỉ thêm được ${MAX_NEW_MODEL_LINES} dòng xe mới. Hãy kiểm tra lại cột này`
            );
        }
        const lineId = await findModelLineId(this.context, name);
        this.lineIdsByName.set(name, lineId);
        if (!lineId) this.newLineKeys.add(getNameKey(name));
    }

    private formatLines({ modelLineIds }: Fitment, newLineNames: string[] = []): string {
        return [...modelLineIds.map((id) => this.index.lineNamesById.get(id)), ...newLineNames].sort().join(', ');
    }
}
