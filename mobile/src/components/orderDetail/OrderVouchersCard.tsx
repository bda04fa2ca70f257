import type { OrderVoucher } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CollapsedLines } from '../orders';
import { Card, MenuRow, SectionHeader } from '../ui';

export function OrderVouchersCard({ vouchers }: { vouchers: OrderVoucher[] }): ReactNode {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();

    function renderVoucher({ name, status, code }: OrderVoucher, closeSheet: () => void): ReactNode {
        const rowProps = { icon: 'ticket-outline', tone: 'gold', title: name } as const;
        if (status === 'coming' || code === null) return <MenuRow {...rowProps} subtitle={t('vouchers.coming')} />;
        return (
            <MenuRow
                {...rowProps}
                subtitle={t(`vouchers.${status}`, { code })}
                onPress={() => {
                    closeSheet();
                    navigation.navigate('Voucher', { code });
                }}
            />
        );
    }

    return (
        <Card variant="gold" gap="xs">
            <SectionHeader title={t('vouchers.title')} />
            <CollapsedLines title={t('vouchers.title')} lines={vouchers} renderLine={renderVoucher} />
        </Card>
    );
}
