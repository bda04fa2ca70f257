import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BankAccountCard } from '../../components/stores/BankAccountCard';
import { OwnStoreGate } from '../../components/stores/OwnStoreGate';
import { PendingBankChangeCard } from '../../components/stores/PendingBankChangeCard';
import { Button, EmptyState, Notice, Screen, ScreenHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';

export function BankAccountScreen({ navigation }: ScreenProps<'BankAccount'>): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <OwnStoreGate title={t('bank.title')} isOwnerOnly>
            {({ bankAccount, latestBankChange: change }) => {
                const isPending = change?.status === 'pending';
                const requestButton = (
                    <Button
                        label={t(bankAccount ? 'bank.change' : 'bank.add')}
                        onPress={() => navigation.navigate('BankChangeRequest')}
                    />
                );
                return (
                    <Screen header={<ScreenHeader title={t('bank.title')} />} footer={!isPending && requestButton}>
                        {change?.status === 'rejected' && (
                            <Notice
                                tone="red"
                                title={t('bank.rejected', change.account)}
                                message={change.rejectionReason ?? ''}
                            />
                        )}
                        {bankAccount && <BankAccountCard account={bankAccount} />}
                        {isPending && <PendingBankChangeCard change={change} />}
                        {bankAccount || isPending ? (
                            <Notice
                                icon="shield-checkmark-outline"
                                message={t(bankAccount ? 'bank.notice' : 'bank.firstAccountNotice')}
                            />
                        ) : (
                            <EmptyState
                                icon="qr-code-outline"
                                title={t('bank.emptyTitle')}
                                message={t('bank.emptyMessage')}
                            />
                        )}
                    </Screen>
                );
            }}
        </OwnStoreGate>
    );
}
