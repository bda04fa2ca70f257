import { accountRoutes, authRoutes, passwordChangeSchema } from '@kho-zin/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NEXT_FIELD_PROPS } from '../../components/auth/fieldProps';
import { TextField } from '../../components/form';
import { Button, Card, Notice, Screen, ScreenHeader } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
    const { t } = useTranslation(['account', 'auth']);
    const newPasswordRef = useRef<TextInput>(null);
    const changePassword = useApiMutation(authRoutes.changePassword, {
        invalidates: [accountRoutes.listSessions],
        successMessage: t('password.changed'),
        silentErrors: 'all',
        onSuccess: () => navigation.goBack()
    });
    const form = useForm({
        schema: passwordChangeSchema,
        initialValues: { currentPassword: '', newPassword: '' },
        errorFields: { incorrect_password: 'currentPassword' },
        onSubmit: (body) => changePassword.mutateAsync({ body })
    });
    useDiscardGuard(form.hasUnsavedChanges);

    return (
        <Screen
            header={<ScreenHeader title={t('password.title')} />}
            footer={<Button label={t('password.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <Card>
                <TextField
                    form={form}
                    name="currentPassword"
                    label={t('password.current')}
                    isPassword
                    autoComplete="current-password"
                    {...NEXT_FIELD_PROPS}
                    onSubmitEditing={() => newPasswordRef.current?.focus()}
                />
                <TextField
                    ref={newPasswordRef}
                    form={form}
                    name="newPassword"
                    label={t('auth:fields.newPassword')}
                    hint={t('auth:fields.passwordHint')}
                    isPassword
                    autoComplete="new-password"
                    enterKeyHint="done"
                    onSubmitEditing={form.submitForm}
                />
            </Card>
            <Notice icon="shield-checkmark" message={t('password.notice')} />
        </Screen>
    );
}
