import { VOUCHER_STATUS_LABELS, voucherStatusSchema, type VoucherStatus } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSkeleton, PagedList, Screen, ScreenHeader, SegmentedTabs } from '../../components/ui';
import { VoucherCard } from '../../components/vouchers/VoucherCard';
import { useVouchers } from '../../hooks/partners/useVouchers';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';

export function VouchersScreen({ navigation }: ScreenProps<'Vouchers'>): ReactNode {
    const { t } = useTranslation('partners');
    const language = useLanguage();
    const [status, setStatus] = useState<VoucherStatus>('issued');
    const vouchers = useVouchers(status);
    const tabs = voucherStatusSchema.options.map((value) => ({ value, label: VOUCHER_STATUS_LABELS[value][language] }));
    const shopAction = { label: t('vouchers.shop'), onPress: () => navigation.navigate('Home') };
    const header = (
        <ScreenHeader title={t('vouchers.title')}>
            <SegmentedTabs tabs={tabs} value={status} onChange={setStatus} />
        </ScreenHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            <PagedList
                key={status}
                query={vouchers}
                getKey={(voucher) => voucher.code}
                renderItem={(voucher) => <VoucherCard voucher={voucher} />}
                skeleton={<ListSkeleton shape="card" count={3} />}
                empty={
                    <EmptyState
                        icon="ticket-outline"
                        tone="gold"
                        title={t(`vouchers.empty.${status}.title`)}
                        message={t(`vouchers.empty.${status}.message`)}
                        action={status === 'issued' ? shopAction : undefined}
                    />
                }
            />
        </Screen>
    );
}
