import { useAccountSync } from '../../hooks/useAccountSync';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { AreaDefinition } from '../types';

export type AuthParamList = {
    SignIn: undefined;
    Register: { login?: string } | undefined;
    ForgotPassword: { login?: string } | undefined;
    ResetPassword: { login: string };
};

export const authArea: AreaDefinition = {
    screens: [
        { name: 'SignIn', component: SignInScreen, path: 'sign-in', isModal: true },
        { name: 'Register', component: RegisterScreen, path: 'register', isModal: true },
        { name: 'ForgotPassword', component: ForgotPasswordScreen, path: 'forgot-password' },
        { name: 'ResetPassword', component: ResetPasswordScreen, path: 'reset-password/:login' }
    ],
    useBackgroundSync: useAccountSync
};
