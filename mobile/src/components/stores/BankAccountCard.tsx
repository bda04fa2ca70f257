import type { BankAccount } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, GradientCard, Row, Text, ValueBlock } from '../ui';

export function BankAccountCard({ account }: { account: BankAccount }): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <GradientCard tone="navy">
            <Row>
                <Text flex variant="heading" color="onBrand">
                    {account.bankName}
                </Text>
                <Chip tone="onBrand" icon="checkmark-circle" label={t('bank.inUse')} />
            </Row>
            <ValueBlock
                isOnBrand
                label={t('bank.accountNumber')}
                value={account.accountNumber}
                valueVariant="headline"
                valueColor="goldOnBrand"
            />
            <ValueBlock isOnBrand label={t('bank.accountHolder')} value={account.accountHolder} />
        </GradientCard>
    );
}
