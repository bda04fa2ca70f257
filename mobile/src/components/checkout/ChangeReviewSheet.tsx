import { formatMoney } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkout } from '../../hooks/orders/useCheckout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeLineChanges } from '../cart/describeLineChanges';
import { BottomSheet, Button, Notice, Stack, ValueRow } from '../ui';

/** Says what changed since the buyer saw the total, and asks again. */
export function ChangeReviewSheet({ checkout }: { checkout: Checkout }): ReactNode {
    const { t } = useTranslation('orders');
    const isOnline = useIsOnline();
    const { lines, pricing, changeReview } = checkout;
    const sentences = lines.flatMap((line) => describeLineChanges(line, t));
    if (changeReview?.isFeeChange) sentences.push(t('changes.fee'));
    return (
        <BottomSheet
            isOpen={changeReview !== null}
            onClose={checkout.closeChangeReview}
            title={t('changes.title')}
            subtitle={t('changes.notPlaced')}
            footer={
                <Stack gap="md">
                    <ValueRow label={t('changes.newTotal')} value={formatMoney(pricing.total)} isTotal />
                    <Button label={t('changes.accept')} isDisabled={!isOnline} onPress={checkout.acceptChanges} />
                </Stack>
            }
        >
            {sentences.length > 0 && <Notice tone="amber" message={sentences.join('\n')} />}
        </BottomSheet>
    );
}
