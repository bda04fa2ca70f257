import { authRoutes, formatPhoneNumber } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { LOGIN_FIELD_PROPS } from '../../components/auth/fieldProps';
import { TextField } from '../../components/form';
import { Notice } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm } from '../../hooks/useForm';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import type { ScreenProps } from '../../navigation/types';

function SmsUnavailableNotice(): ReactNode {
    const { t } = useTranslation('auth');
    const hotline = usePublicSettings()?.hotline;
    const callPhone = usePhoneCall();
    const title = t('forgotPassword.smsUnavailable');
    if (!hotline) return <Notice title={title} message={t('forgotPassword.useEmail')} />;

    const label = t('forgotPassword.callHotline', { phone: formatPhoneNumber(hotline) });
    return (
        <Notice
            icon="call"
            title={title}
            message={t('forgotPassword.useHotline')}
            action={{ label, onPress: () => callPhone(hotline) }}
        />
    );
}

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>): ReactNode {
    const { t } = useTranslation('auth');
    const requestCode = useApiMutation(authRoutes.requestPasswordReset, { silentErrors: 'all' });
    const form = useForm({
        schema: authRoutes.requestPasswordReset.body,
        initialValues: { login: route.params?.login ?? '' },
        onSubmit: async ({ login }) => {
            const { channel } = await requestCode.mutateAsync({ body: { login } });
            if (channel !== 'hotline') navigation.navigate('ResetPassword', { login });
        }
    });

    return (
        <AuthLayout
            title={t('forgotPassword.title')}
            subtitle={t('forgotPassword.subtitle')}
            submitButton={{ label: t('forgotPassword.submit'), onPress: form.submitForm, isBusy: form.isSubmitting }}
            onBack={navigation.goBack}
        >
            <TextField
                form={form}
                name="login"
                label={t('fields.login')}
                {...LOGIN_FIELD_PROPS}
                returnKeyType="send"
                onSubmitEditing={form.submitForm}
            />
            {requestCode.data?.channel === 'hotline' && <SmsUnavailableNotice />}
        </AuthLayout>
    );
}
