import { accountRoutes, authRoutes, profileChangesSchema } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../form';
import { BottomSheet, Button } from '../ui';

export function DisplayNameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }): ReactNode {
    const { t } = useTranslation('account');
    const updateProfile = useApiMutation(accountRoutes.updateProfile, {
        invalidates: [authRoutes.getCurrentUser],
        successMessage: t('profile.nameSaved'),
        silentErrors: 'all',
        onSuccess: onClose
    });
    const form = useForm({
        schema: profileChangesSchema,
        initialValues: { displayName },
        onSubmit: (body) => updateProfile.mutateAsync({ body })
    });
    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('profile.changeName')}
            hasUnsavedChanges={form.hasUnsavedChanges}
            footer={<Button label={t('save')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <TextField
                form={form}
                name="displayName"
                label={t('profile.name')}
                hint={t('profile.nameHint')}
                autoComplete="name"
                autoCapitalize="words"
                enterKeyHint="done"
                onSubmitEditing={form.submitForm}
            />
        </BottomSheet>
    );
}
