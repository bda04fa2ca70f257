import { bankAccountInputSchema, storeRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField } from '../../components/form';
import { Button, Notice, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { OWN_STORE_ROUTES } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';

export function BankChangeRequestScreen({ navigation }: ScreenProps<'BankChangeRequest'>): ReactNode {
    const { t } = useTranslation('stores');
    const bankList = useApiQuery(storeRoutes.listBanks, {});
    const request = useApiMutation(storeRoutes.requestBankChange, {
        invalidates: OWN_STORE_ROUTES,
        successMessage: t('bank.requested'),
        silentErrors: 'all'
    });
    const form = useForm({
        schema: bankAccountInputSchema,
        initialValues: { bankBin: '', accountNumber: '', accountHolder: '' },
        errorFields: { bank_not_supported: 'bankBin', bank_account_unchanged: 'accountNumber' },
        onSubmit: async (body) => {
            await request.mutateAsync({ body });
            navigation.goBack();
        }
    });
    useDiscardGuard(form.hasUnsavedChanges);

    return (
        <Screen
            header={<ScreenHeader title={t('bank.newAccount')} />}
            footer={
                bankList.data && (
                    <Button label={t('bank.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
                )
            }
        >
            <QueryView query={bankList}>
                {({ banks }) => (
                    <>
                        <SelectField
                            form={form}
                            name="bankBin"
                            label={t('bank.bank')}
                            options={banks.map((bank) => ({
                                value: bank.bin,
                                label: bank.shortName,
                                description: bank.name
                            }))}
                        />
                        <TextField
                            form={form}
                            name="accountNumber"
                            label={t('bank.accountNumber')}
                            keyboardType="numbers-and-punctuation"
                            autoCorrect={false}
                            autoComplete="off"
                        />
                        <TextField
                            form={form}
                            name="accountHolder"
                            label={t('bank.accountHolder')}
                            hint={t('bank.accountHolderHint')}
                            autoCapitalize="characters"
                            autoCorrect={false}
                        />
                        <Notice icon="shield-checkmark-outline" message={t('bank.reviewNotice')} />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
