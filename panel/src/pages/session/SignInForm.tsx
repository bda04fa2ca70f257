import { Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { ErrorAlert } from '../../components/form/ErrorAlert';
import { hasErrorCode } from '../../hooks';
import { useSignInForm } from '../../hooks/useSession';

export function SignInForm({ initialLogin = '' }: { initialLogin?: string }): ReactElement {
    const form = useSignInForm(initialLogin);
    return (
        <form onSubmit={form.submit} noValidate>
            <Stack>
                <TextInput
                    label="Số điện thoại hoặc e-mail"
                    autoComplete="username"
                    autoCapitalize="none"
                    autoFocus={!initialLogin}
                    {...form.getInputProps('login')}
                />
                <PasswordInput
                    label="Mật khẩu"
                    autoComplete="current-password"
                    data-autofocus
                    visibilityToggleButtonProps={{ 'aria-label': 'Hiện hoặc ẩn ký tự' }}
                    {...form.getInputProps('password')}
                />
                <ErrorAlert
                    error={
                        hasErrorCode(form.submitError, 'forbidden')
                            ? 'Tài khoản này không có quyền quản trị.'
                            : form.submitError
                    }
                />
                <Button type="submit" size="md" loading={form.submitting}>
                    Đăng nhập
                </Button>
            </Stack>
        </form>
    );
}
