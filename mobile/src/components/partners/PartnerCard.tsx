import { formatLocation, formatNumber, formatPhoneNumber, type Partner } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, IconCircle, Row, Stack, Text, VerifiedName } from '../ui';
import { CallButton } from './CallButton';
import { DetailLine } from './DetailLine';

/** With `isOwn`, the phone number is text in place of the call button. */
export function PartnerCard({ partner, isOwn = false }: { partner: Partner; isOwn?: boolean }): ReactNode {
    const { t } = useTranslation('partners');
    const { name, partnerCode, installationCount: count } = partner;
    return (
        <Card testID="partner-card">
            <Row gap="md">
                <IconCircle icon="construct-outline" size={48} />
                <Stack flex gap="xs">
                    <VerifiedName name={name} variant="heading" isVerified={partner.certified} numberOfLines={2} />
                    {partnerCode !== null && (
                        <Row wrap>
                            <Chip label={partnerCode} tone="gold" shape="tag" />
                            <Text variant="caption" color="muted">
                                {t('installations', { count, quantity: formatNumber(count) })}
                            </Text>
                        </Row>
                    )}
                </Stack>
            </Row>
            <Stack gap="xs">
                <DetailLine icon="location-outline" text={formatLocation(partner)} />
                <DetailLine icon="time-outline" text={partner.openingHours} />
                {isOwn && <DetailLine icon="call-outline" text={formatPhoneNumber(partner.phone)} />}
            </Stack>
            {!isOwn && <CallButton contact={partner} />}
        </Card>
    );
}
