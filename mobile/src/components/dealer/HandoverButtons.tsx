import { orderRoutes, type Batch, type Order } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useShareFile } from '../../hooks/useShareFile';
import { Button } from '../ui';
import { HandoverSourceSheet } from './HandoverSourceSheet';

/** Prints the filled-in handover record through the share sheet, and attaches the signed one. */
export function HandoverButtons({ order, batch }: { order: Order; batch: Batch }): ReactNode {
    const { t } = useTranslation('dealer');
    const isNarrowWindow = useIsNarrowWindow();
    const { isSharing, shareRoute } = useShareFile();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const attachHandover = useOrderMutation(orderRoutes.attachHandover, { successMessage: t('handover.attached') });
    const params = { id: batch.id };
    const fileName = `bien-ban-${order.code}-${batch.number}.pdf`;
    return (
        <>
            {batch.actions.includes('print_handover') && (
                <Button
                    label={t('handover.print')}
                    icon={isNarrowWindow ? undefined : 'print-outline'}
                    variant="tonal"
                    tone="neutral"
                    size="small"
                    isBusy={isSharing}
                    onPress={() => shareRoute(fileName, orderRoutes.printHandoverForm, { params })}
                />
            )}
            {batch.actions.includes('attach_handover') && (
                <Button
                    label={t(batch.handoverUrl ? 'handover.replace' : 'handover.attach')}
                    icon={isNarrowWindow ? undefined : 'attach'}
                    variant="tonal"
                    tone="neutral"
                    size="small"
                    isBusy={attachHandover.isPending}
                    onPress={() => setIsSheetOpen(true)}
                />
            )}
            <HandoverSourceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                onPick={(file) => attachHandover.mutate({ params, file })}
            />
        </>
    );
}
