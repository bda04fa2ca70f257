import { orderRoutes, reviewInputSchema, type Order } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../form';
import { BottomSheet, Button, Card, RatingInput, RatingStars, SectionHeader, Stack, Text } from '../ui';

interface ReviewSheetProps {
    order: Order;
    initialRating: number;
    onClose: () => void;
}

function ReviewSheet({ order, initialRating, onClose }: ReviewSheetProps): ReactNode {
    const { t } = useTranslation('orders');
    const rateOrder = useOrderMutation(orderRoutes.rateOrder, {
        successMessage: t('review.sent'),
        silentErrors: 'all',
        onSuccess: onClose
    });
    const form = useForm({
        schema: reviewInputSchema,
        initialValues: { rating: initialRating, comment: '' },
        onSubmit: (body) => rateOrder.mutateAsync({ params: { id: order.id }, body })
    });
    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('review.title')}
            subtitle={order.store.name}
            hasUnsavedChanges={form.values.comment !== ''}
            footer={<Button label={t('review.send')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <Stack align="center">
                <RatingInput
                    value={form.values.rating}
                    onChange={(rating) => void form.setFieldValue('rating', rating)}
                />
            </Stack>
            <TextField
                form={form}
                name="comment"
                label={t('review.comment')}
                hint={t('review.publicHint', { name: order.buyer?.displayName ?? '' })}
                multiline
            />
        </BottomSheet>
    );
}

/** Asks for a rating after delivery, and then shows it. */
export function ReviewCard({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('orders');
    const [tappedRating, setTappedRating] = useState(0);
    if (order.review) {
        return (
            <Card gap="xs">
                <SectionHeader title={t('review.yours')} right={<RatingStars rating={order.review.rating} />} />
                {order.review.comment !== '' && <Text color="secondary">{order.review.comment}</Text>}
            </Card>
        );
    }
    if (!order.actions.includes('rate')) return null;
    return (
        <Card>
            <Stack align="center" gap="xs">
                <Text variant="heading" align="center">
                    {t('review.prompt', { name: order.store.name })}
                </Text>
                <RatingInput value={tappedRating} onChange={setTappedRating} />
            </Stack>
            {tappedRating > 0 && (
                <ReviewSheet order={order} initialRating={tappedRating} onClose={() => setTappedRating(0)} />
            )}
        </Card>
    );
}
