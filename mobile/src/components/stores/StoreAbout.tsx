import { formatLocation, formatMoney, formatPhoneNumber, getProvinceName, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Card, MenuCard, MenuRow, SectionHeader, Text, ValueRow } from '../ui';
import type { StoreSectionProps } from './storeSection';

export function StoreAbout({ store, header, onRefresh }: StoreSectionProps): ReactNode {
    const { t } = useTranslation('stores');
    const callPhone = usePhoneCall();
    const refreshControl = useRefreshControl(onRefresh);
    const formatFee = (fee: number): string => (fee === 0 ? t('fees.free') : formatMoney(fee));
    return (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
            {header}
            {store.description !== '' && (
                <Card>
                    <Text color="secondary">{store.description}</Text>
                </Card>
            )}
            <MenuCard>
                <MenuRow icon="location-outline" title={t('fields.address')} subtitle={formatLocation(store)} />
                <MenuRow
                    icon="call-outline"
                    title={t('fields.phone')}
                    subtitle={formatPhoneNumber(store.phone)}
                    onPress={() => callPhone(store.phone)}
                />
            </MenuCard>
            <Card gap="sm">
                <SectionHeader title={t('page.shippingAndPayment')} />
                <ValueRow
                    label={t('fees.sameProvince', { province: getProvinceName(store.province) })}
                    value={formatFee(store.sameProvinceFee)}
                />
                <ValueRow label={t('fees.otherProvince')} value={formatFee(store.otherProvinceFee)} />
                {store.freeShippingFrom !== null && (
                    <ValueRow
                        label={t('fees.freeFrom')}
                        value={formatMoney(store.freeShippingFrom)}
                        valueColor="success"
                    />
                )}
                <ValueRow
                    label={t('page.payment')}
                    value={t(store.acceptsVietQr ? 'page.vietQrOrCod' : 'page.codOnly')}
                />
            </Card>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, gap: spacing.md } });
