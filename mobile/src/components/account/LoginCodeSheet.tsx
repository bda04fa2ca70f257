import {
    accountRoutes,
    authRoutes,
    formatPhoneNumber,
    getLoginKind,
    loginConfirmationSchema,
    VERIFICATION_CODE_LENGTH,
    VERIFICATION_CODE_TTL_MINUTES,
    type LoginCodeRequest
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm } from '../../hooks/useForm';
import { ResendCodeButton } from '../auth/ResendCodeButton';
import { TextField } from '../form';
import { BottomSheet, Button, Text } from '../ui';

interface LoginCodeSheetProps {
    /** The request that sent the code, repeated to send another. */
    request: LoginCodeRequest;
    onClose: () => void;
    onConfirmed: () => void;
}

export function LoginCodeSheet({ request, onClose, onConfirmed }: LoginCodeSheetProps): ReactNode {
    const { t } = useTranslation('account');
    const requestCode = useApiMutation(accountRoutes.requestLoginCode);
    const confirmLogin = useApiMutation(accountRoutes.confirmLogin, {
        invalidates: [authRoutes.getCurrentUser],
        successMessage: t(`login.${getLoginKind(request.login)}.verified`),
        silentErrors: 'all',
        onSuccess: onConfirmed
    });
    const form = useForm({
        schema: loginConfirmationSchema,
        initialValues: { login: request.login, code: '' },
        errorFields: { invalid_verification_code: 'code', login_taken: 'code' },
        onSubmit: (body) => confirmLogin.mutateAsync({ body })
    });
    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('login.codeTitle')}
            footer={<Button label={t('login.confirm')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <Text color="secondary">
                {t('login.codeSent', {
                    login: formatPhoneNumber(request.login),
                    minutes: VERIFICATION_CODE_TTL_MINUTES
                })}
            </Text>
            <TextField
                form={form}
                name="code"
                label={t('login.code')}
                inputMode="numeric"
                autoComplete="one-time-code"
                maxLength={VERIFICATION_CODE_LENGTH}
                onSubmitEditing={form.submitForm}
            />
            <ResendCodeButton
                isBusy={requestCode.isPending}
                onResend={(callbacks) => requestCode.mutate({ body: request }, callbacks)}
            />
        </BottomSheet>
    );
}
