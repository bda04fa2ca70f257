import {
    accountRoutes,
    emailSchema,
    loginCodeRequestSchema,
    mobileNumberSchema,
    type LoginCodeRequest,
    type LoginKind,
    type User
} from '@kho-zin/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { LoginCodeSheet } from '../../components/account';
import { NEXT_FIELD_PROPS } from '../../components/auth/fieldProps';
import { TextField } from '../../components/form';
import { FormLoader } from '../../components/layout/FormLoader';
import { Button, Card, Screen, ScreenHeader, Text } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';

const REQUEST_SCHEMAS = {
    email: loginCodeRequestSchema.extend({ login: emailSchema }),
    phone: loginCodeRequestSchema.extend({ login: mobileNumberSchema })
};

const INPUT_PROPS = {
    email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
    phone: { inputMode: 'tel', autoComplete: 'tel' }
} as const;

function getLoginAction(user: User, kind: LoginKind): 'add' | 'verify' | 'change' {
    if (user[kind] === null) return 'add';
    return (kind === 'email' ? user.isEmailVerified : user.isPhoneVerified) ? 'change' : 'verify';
}

function LoginForm({ user, kind, onDone }: { user: User; kind: LoginKind; onDone: () => void }): ReactNode {
    const { t } = useTranslation('account');
    const passwordRef = useRef<TextInput>(null);
    const [action] = useState(getLoginAction(user, kind));
    const [sentRequest, setSentRequest] = useState<LoginCodeRequest | null>(null);
    const requestCode = useApiMutation(accountRoutes.requestLoginCode, { silentErrors: 'all' });
    const form = useForm({
        schema: REQUEST_SCHEMAS[kind],
        initialValues: { login: action === 'verify' ? user[kind] : '', password: '' },
        errorFields: { incorrect_password: 'password', sms_unavailable: 'login' },
        onSubmit: async (body) => {
            await requestCode.mutateAsync({ body });
            setSentRequest(body);
        }
    });
    useDiscardGuard(form.hasUnsavedChanges);

    function handleConfirmed(): void {
        setSentRequest(null);
        onDone();
    }

    return (
        <Screen
            header={<ScreenHeader title={t(`login.${kind}.${action}`)} />}
            footer={<Button label={t('login.sendCode')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <Card>
                <Text color="secondary">{t(`login.${kind}.purpose`)}</Text>
                <TextField
                    form={form}
                    name="login"
                    label={t(`login.${kind}.${action === 'change' ? 'newLabel' : 'label'}`)}
                    {...INPUT_PROPS[kind]}
                    {...NEXT_FIELD_PROPS}
                    onSubmitEditing={() => passwordRef.current?.focus()}
                />
                <TextField
                    ref={passwordRef}
                    form={form}
                    name="password"
                    label={t('password.current')}
                    isPassword
                    autoComplete="current-password"
                    enterKeyHint="send"
                    onSubmitEditing={form.submitForm}
                />
            </Card>
            {sentRequest && (
                <LoginCodeSheet
                    request={sentRequest}
                    onClose={() => setSentRequest(null)}
                    onConfirmed={handleConfirmed}
                />
            )}
        </Screen>
    );
}

export function LoginEditorScreen({ route, navigation }: ScreenProps<'LoginEditor'>): ReactNode {
    const { t } = useTranslation('account');
    const { kind } = route.params;
    return (
        <FormLoader title={t(`login.${kind}.label`)} query={useCurrentUserQuery()}>
            {(user) => <LoginForm user={user} kind={kind} onDone={navigation.goBack} />}
        </FormLoader>
    );
}
