import { formatLocation, formatPhoneNumber, type DeliveryAddress } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Icon, IconCircle, Row, Stack, Text } from '../ui';

interface AddressCardProps {
    address: DeliveryAddress;
    isDefault?: boolean;
    onPress?: () => void;
    footer?: ReactNode;
}

export function AddressCard({ address, isDefault, onPress, footer }: AddressCardProps): ReactNode {
    const { t } = useTranslation('account');
    return (
        <Card padding="md" onPress={onPress} footer={footer} testID="address-card">
            <Row gap="md">
                <IconCircle icon="location-outline" />
                <Stack flex>
                    <Row>
                        <Text variant="subheading" flex>
                            {address.name}
                        </Text>
                        {isDefault && <Chip tone="brand" shape="tag" label={t('addresses.default')} />}
                    </Row>
                    <Text variant="caption" color="muted">
                        {formatPhoneNumber(address.phone)} · {formatLocation(address)}
                    </Text>
                </Stack>
                {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
            </Row>
        </Card>
    );
}
