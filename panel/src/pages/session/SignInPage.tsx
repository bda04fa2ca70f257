import { Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { usePageTitle } from '../../hooks/usePageTitle';
import { Brand } from '../../layout/Brand';
import { SignInForm } from './SignInForm';
import classes from './SignInPage.module.css';

export function SignInPage(): ReactElement {
    usePageTitle('Đăng nhập');
    return (
        <main className={classes.page}>
            <Brand isLarge />
            <div className={classes.card}>
                <Title order={1}>Đăng nhập</Title>
                <Text c="dimmed" mt={4} mb="lg">
                    Dùng tài khoản quản trị viên Kho Zin của bạn.
                </Text>
                <SignInForm />
            </div>
            <Text className={classes.note}>Quên mật khẩu? Hãy đặt lại trong ứng dụng Kho Zin trên điện thoại.</Text>
        </main>
    );
}
