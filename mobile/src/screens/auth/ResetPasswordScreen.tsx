import {
    authRoutes,
    formatPhoneNumber,
    passwordResetSchema,
    spacing,
    VERIFICATION_CODE_LENGTH,
    VERIFICATION_CODE_TTL_MINUTES
} from '@kho-zin/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { NEXT_FIELD_PROPS } from '../../components/auth/fieldProps';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { TextField } from '../../components/form';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm } from '../../hooks/useForm';
import { useSignIn } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../navigation/types';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>): ReactNode {
    const { login } = route.params;
    const { t } = useTranslation('auth');
    const { deviceName, completeSignIn } = useSignIn();
    const passwordRef = useRef<TextInput>(null);
    const requestCode = useApiMutation(authRoutes.requestPasswordReset);
    const resetPassword = useApiMutation(authRoutes.resetPassword, {
        silentErrors: 'all',
        successMessage: t('resetPassword.success')
    });
    const form = useForm({
        schema: passwordResetSchema,
        initialValues: { login, code: '', password: '' },
        errorFields: { invalid_verification_code: 'code' },
        onSubmit: async (values) => completeSignIn(await resetPassword.mutateAsync({ body: { ...values, deviceName } }))
    });

    return (
        <AuthLayout
            title={t('resetPassword.title')}
            subtitle={t('resetPassword.subtitle', {
                login: formatPhoneNumber(login),
                minutes: VERIFICATION_CODE_TTL_MINUTES
            })}
            submitButton={{ label: t('resetPassword.submit'), onPress: form.submitForm, isBusy: form.isSubmitting }}
            footer={
                <ResendCodeButton
                    isBusy={requestCode.isPending}
                    onResend={(callbacks) => requestCode.mutate({ body: { login } }, callbacks)}
                    style={styles.resendButton}
                />
            }
            onBack={navigation.goBack}
        >
            <TextField
                form={form}
                name="code"
                label={t('fields.code')}
                keyboardType="number-pad"
                autoComplete="one-time-code"
                maxLength={VERIFICATION_CODE_LENGTH}
                {...NEXT_FIELD_PROPS}
                onSubmitEditing={() => passwordRef.current?.focus()}
            />
            <TextField
                ref={passwordRef}
                form={form}
                name="password"
                label={t('fields.newPassword')}
                placeholder={t('fields.passwordHint')}
                isPassword
                autoComplete="new-password"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
        </AuthLayout>
    );
}

const styles = StyleSheet.create({ resendButton: { marginVertical: -spacing.sm } });
