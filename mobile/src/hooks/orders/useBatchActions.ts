import { orderRoutes, type Batch } from '@kho-zin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../stores/dialogStore';
import { useAppNavigation } from '../useAppNavigation';
import { useOrderMutation } from './useOrderMutation';

type SheetCommand = 'ship' | 'return' | 'record_cash';
export type BatchCommand = SheetCommand | 'edit' | 'deliver' | 'delete';

interface BatchActions {
    sheet: SheetCommand | 'menu' | undefined;
    isBusy: boolean;
    runCommand: (command: BatchCommand) => void;
    openMenu: () => void;
    closeSheet: () => void;
}

/** Routes each staff command on `batch` to its screen, sheet or confirmation. */
export function useBatchActions({ id, orderId, number }: Batch): BatchActions {
    const { t } = useTranslation('dealer');
    const navigation = useAppNavigation();
    const [sheet, setSheet] = useState<BatchActions['sheet']>();
    const closeSheet = (): void => setSheet(undefined);
    const deliverBatch = useOrderMutation(orderRoutes.deliverBatch, { successMessage: t('deliver.done', { number }) });
    const deleteBatch = useOrderMutation(orderRoutes.deleteBatch, { successMessage: t('delete.done', { number }) });

    async function confirmCommand(command: 'deliver' | 'delete'): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t(`${command}.title`, { number }),
            message: t(`${command}.message`),
            confirmLabel: t(`${command}.confirm`),
            isDestructive: command === 'delete'
        });
        const mutation = command === 'deliver' ? deliverBatch : deleteBatch;
        if (isConfirmed) mutation.mutate({ params: { id } });
    }

    function runCommand(command: BatchCommand): void {
        closeSheet();
        if (command === 'edit') navigation.navigate('BatchEditor', { orderId, batchId: id });
        else if (command === 'deliver' || command === 'delete') void confirmCommand(command);
        else setSheet(command);
    }

    return {
        sheet,
        isBusy: deliverBatch.isPending || deleteBatch.isPending,
        runCommand,
        openMenu: () => setSheet('menu'),
        closeSheet
    };
}
