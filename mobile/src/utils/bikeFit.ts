import type { ModelCode } from '@kho-zin/contract';

export interface Fitment {
    /** Every line that the part fits, including the lines of `models`. */
    modelLines: string[];
    models: Pick<ModelCode, 'code' | 'name' | 'modelLine' | 'yearFrom' | 'yearTo'>[];
}

/** `fitsLine` means that the seller named the bike's line but none of its generations, so the year is unconfirmed. */
export function getBikeFit(
    { code, modelLine }: ModelCode,
    { modelLines, models }: Fitment
): 'fits' | 'fitsLine' | 'notListed' {
    if (models.some((model) => model.code === code)) return 'fits';
    const namesOtherGeneration = models.some((model) => model.modelLine === modelLine);
    return modelLines.includes(modelLine) && !namesOtherGeneration ? 'fitsLine' : 'notListed';
}
