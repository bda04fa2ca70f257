import { BUSINESS_TYPE_LABELS, chatRoutes, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useLanguage } from '../../hooks/useLanguage';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { TierChip } from '../product';
import { Avatar, Card, IconButton, Row, Stack, Text } from '../ui';
import { getBuyerName } from './buyerText';

export function BuyerCard({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('dealer');
    const language = useLanguage();
    const navigation = useAppNavigation();
    const isNarrowWindow = useIsNarrowWindow();
    const callPhone = usePhoneCall();
    const { id: orderId, buyer, address } = order;
    const name = getBuyerName(order, t);
    const openConversation = useApiMutation(chatRoutes.openOrderConversation, {
        onSuccess: ({ id }) => navigation.navigate('ChatThread', { conversationId: id, orderId })
    });
    return (
        <Card padding="md" testID="buyer-card">
            <Row gap="md">
                {!isNarrowWindow && <Avatar name={name} />}
                <Stack flex gap="xs" align="flex-start">
                    <Stack>
                        <Text variant="subheading">{name}</Text>
                        {buyer?.businessType ? (
                            <Text variant="caption" color="muted">
                                {BUSINESS_TYPE_LABELS[buyer.businessType][language]}
                            </Text>
                        ) : null}
                    </Stack>
                    <TierChip tier={order.tier} />
                </Stack>
                <Row gap="none">
                    {address && (
                        <IconButton
                            icon="call-outline"
                            label={t('buyer.call')}
                            variant="tonal"
                            onPress={() => callPhone(address.phone)}
                        />
                    )}
                    {buyer && (
                        <IconButton
                            icon="chatbubble-ellipses-outline"
                            label={t('buyer.chat')}
                            variant="tonal"
                            isBusy={openConversation.isPending}
                            onPress={() => openConversation.mutate({ body: { orderId } })}
                        />
                    )}
                </Row>
            </Row>
        </Card>
    );
}
