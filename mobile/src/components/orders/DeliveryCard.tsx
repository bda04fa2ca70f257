import { formatOrderAddress, formatPhoneNumber, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconCircle, Row, SectionHeader, Stack, Text, type IconName } from '../ui';

function DeliveryDetail({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactNode {
    return (
        <Row gap="md" align="flex-start">
            <IconCircle icon={icon} />
            <Stack flex>
                <Text selectable variant="label">
                    {title}
                </Text>
                <Text selectable variant="small" color="muted">
                    {text}
                </Text>
            </Stack>
        </Row>
    );
}

/** The recipient, the buyer's note and the invoice request. */
export function DeliveryCard({ order, children }: { order: Order; children?: ReactNode }): ReactNode {
    const { t } = useTranslation('orders');
    const { address, note, vat } = order;
    return (
        <Card>
            <SectionHeader title={t('delivery.title')} />
            {address ? (
                <DeliveryDetail
                    icon="location-outline"
                    title={`${address.name} · ${formatPhoneNumber(address.phone)}`}
                    text={formatOrderAddress(address)}
                />
            ) : (
                <Text variant="small" color="muted">
                    {t('delivery.erased')}
                </Text>
            )}
            {note ? <DeliveryDetail icon="create-outline" title={t('delivery.note')} text={note} /> : null}
            {vat && (
                <DeliveryDetail
                    icon="document-text-outline"
                    title={t('delivery.vat', { taxCode: vat.taxCode })}
                    text={`${vat.company}\n${vat.address}`}
                />
            )}
            {children}
        </Card>
    );
}
