import { authRoutes, credentialsSchema, spacing } from '@kho-zin/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { LOGIN_FIELD_PROPS, NEXT_FIELD_PROPS } from '../../components/auth/fieldProps';
import { TextField } from '../../components/form';
import { Button } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useForm } from '../../hooks/useForm';
import { useSignIn } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
    const { t } = useTranslation('auth');
    const { deviceName, completeSignIn } = useSignIn();
    const isExpired = useSessionStore((state) => state.isExpired);
    const expiredUser = useCurrentUser();
    const passwordRef = useRef<TextInput>(null);
    const signIn = useApiMutation(authRoutes.signIn, { silentErrors: 'all' });
    const form = useForm({
        schema: credentialsSchema,
        initialValues: { login: expiredUser?.phone ?? expiredUser?.email ?? '', password: '' },
        errorFields: { invalid_credentials: 'password', account_suspended: 'login' },
        onSubmit: async (values) => completeSignIn(await signIn.mutateAsync({ body: { ...values, deviceName } }))
    });
    const loginParams = { login: form.values.login || undefined };

    return (
        <AuthLayout
            title={t('signIn.title')}
            subtitle={t(isExpired ? 'signIn.expired' : 'signIn.subtitle')}
            submitButton={{ label: t('signIn.submit'), onPress: form.submitForm, isBusy: form.isSubmitting }}
            footer={
                <Button
                    variant="tonal"
                    label={t('signIn.register')}
                    onPress={() => navigation.navigate('Register', loginParams)}
                />
            }
            showsBenefits
        >
            <TextField
                form={form}
                name="login"
                label={t('fields.login')}
                {...LOGIN_FIELD_PROPS}
                {...NEXT_FIELD_PROPS}
                onSubmitEditing={() => passwordRef.current?.focus()}
            />
            <TextField
                ref={passwordRef}
                form={form}
                name="password"
                label={t('fields.password')}
                isPassword
                autoComplete="current-password"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
            <Button
                variant="text"
                size="medium"
                label={t('signIn.forgotPassword')}
                onPress={() => navigation.navigate('ForgotPassword', loginParams)}
                style={styles.forgotPassword}
            />
        </AuthLayout>
    );
}

const styles = StyleSheet.create({ forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm } });
