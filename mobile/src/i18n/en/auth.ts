import type { Translation } from '../translation';
import type { auth as vietnamese } from '../vi/auth';

export const auth: Translation<typeof vietnamese> = {
    tagline: 'Genuine motorbike parts',
    close: 'Close',
    back: 'Back',
    fields: {
        login: 'Phone number or e-mail',
        password: 'Password',
        newPassword: 'New password',
        passwordHint: 'At least 8 characters',
        displayName: 'Your name or shop name',
        code: 'Verification code'
    },
    benefits: {
        tierPrices: 'Tier prices',
        installation: 'Free fitting',
        delivery: 'Nationwide delivery'
    },
    prompt: {
        title: 'Sign in to continue',
        message: 'With an account you can order, track deliveries and chat with stores.'
    },
    signIn: {
        title: 'Sign in',
        subtitle: 'To order, spend points and see the prices of your tier.',
        expired: 'Your session has ended. Sign in again to carry on where you were.',
        submit: 'Sign in',
        forgotPassword: 'Forgot password?',
        register: 'Create a free account'
    },
    register: {
        title: 'Create an account',
        subtitle: 'Free, with no ads. All you need is a phone number or e-mail.',
        submit: 'Create account',
        consent: 'By creating an account you accept our',
        terms: 'Terms',
        privacy: 'Privacy policy',
        signIn: 'Have an account? Sign in',
        welcome: 'Welcome to Kho Zin!'
    },
    forgotPassword: {
        title: 'Forgot password',
        subtitle: 'Enter the phone number or e-mail of your account to get a code.',
        submit: 'Send code',
        smsUnavailable: 'Codes cannot be sent by SMS yet',
        useHotline: 'Enter the e-mail of your account, or call the hotline to have your password reset.',
        useEmail: 'Enter the e-mail of your account to get a code.',
        callHotline: 'Call {{phone}}'
    },
    resetPassword: {
        title: 'Set a new password',
        subtitle: 'If {{login}} has an account, we sent it a 6-digit code that works for {{minutes}} minutes.',
        submit: 'Save and sign in',
        resend: 'Send a new code',
        resendCountdown: 'New code in {{seconds}} s',
        resent: 'A new code was sent.',
        success: 'Your password was changed.'
    }
};
