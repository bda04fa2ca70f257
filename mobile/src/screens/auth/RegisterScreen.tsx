import { authRoutes, registrationSchema, spacing } from '@kho-zin/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { LOGIN_FIELD_PROPS, NEXT_FIELD_PROPS } from '../../components/auth/fieldProps';
import { TextField } from '../../components/form';
import { Button, Divider, Row, Stack, Text } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useSignIn } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../navigation/types';

function RegisterFooter(): ReactNode {
    const { t } = useTranslation('auth');
    const { navigate, popTo } = useAppNavigation();
    return (
        <Stack style={styles.footer}>
            <Text variant="small" color="muted" align="center">
                {t('register.consent')}
            </Text>
            <Row justify="center" gap="lg" wrap style={styles.legalLinks}>
                <Button variant="text" size="small" label={t('register.terms')} onPress={() => navigate('Terms')} />
                <Button variant="text" size="small" label={t('register.privacy')} onPress={() => navigate('Privacy')} />
            </Row>
            <Divider />
            <Button variant="text" size="medium" label={t('register.signIn')} onPress={() => popTo('SignIn')} />
        </Stack>
    );
}

export function RegisterScreen({ route }: ScreenProps<'Register'>): ReactNode {
    const { t } = useTranslation('auth');
    const { deviceName, completeSignIn } = useSignIn();
    const loginRef = useRef<TextInput>(null);
    const passwordRef = useRef<TextInput>(null);
    const register = useApiMutation(authRoutes.register, {
        silentErrors: 'all',
        successMessage: t('register.welcome')
    });
    const form = useForm({
        schema: registrationSchema,
        initialValues: { displayName: '', login: route.params?.login ?? '', password: '' },
        errorFields: { login_taken: 'login' },
        onSubmit: async (values) =>
            completeSignIn(await register.mutateAsync({ body: { ...values, deviceName } }), { isNewAccount: true })
    });

    return (
        <AuthLayout
            title={t('register.title')}
            subtitle={t('register.subtitle')}
            submitButton={{ label: t('register.submit'), onPress: form.submitForm, isBusy: form.isSubmitting }}
            footer={<RegisterFooter />}
        >
            <TextField
                form={form}
                name="displayName"
                label={t('fields.displayName')}
                autoComplete="name"
                autoCapitalize="words"
                {...NEXT_FIELD_PROPS}
                onSubmitEditing={() => loginRef.current?.focus()}
            />
            <TextField
                ref={loginRef}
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
                placeholder={t('fields.passwordHint')}
                isPassword
                autoComplete="new-password"
                returnKeyType="go"
                onSubmitEditing={form.submitForm}
            />
        </AuthLayout>
    );
}

const styles = StyleSheet.create({
    footer: { marginBottom: -spacing.md },
    legalLinks: { marginTop: -spacing.sm }
});
