import { accountRoutes, authRoutes, DELETION_GRACE_HOURS, deletionRequestSchema } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../form';
import { BottomSheet, Button, Text } from '../ui';

/** Mounted only while open, so that closing it drops the typed password. */
export function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation('account');
    const requestDeletion = useApiMutation(accountRoutes.requestDeletion, {
        invalidates: [authRoutes.getCurrentUser],
        silentErrors: 'all',
        onSuccess: onClose
    });
    const form = useForm({
        schema: deletionRequestSchema,
        initialValues: { password: '' },
        errorFields: { incorrect_password: 'password' },
        onSubmit: (body) => requestDeletion.mutateAsync({ body })
    });
    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('deletion.confirmTitle')}
            footer={
                <Button
                    variant="danger"
                    label={t('deletion.submit')}
                    isBusy={form.isSubmitting}
                    onPress={form.submitForm}
                />
            }
        >
            <Text color="secondary">{t('deletion.confirmMessage', { hours: DELETION_GRACE_HOURS })}</Text>
            <TextField
                form={form}
                name="password"
                label={t('password.current')}
                isPassword
                autoComplete="current-password"
            />
        </BottomSheet>
    );
}
