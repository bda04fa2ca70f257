import { CommonActions, type Route } from '@react-navigation/native';
import { navigationRef } from './navigationRef';
import type { ScreenName } from './types';

const SIGN_IN_SCREEN_NAMES: string[] = ['SignIn', 'Register', 'ForgotPassword', 'ResetPassword'] satisfies ScreenName[];

/** Shown to a new account. The gated action continues once these screens have closed themselves with `goBack`. */
const ONBOARDING_ROUTES = [{ name: 'BusinessType' satisfies ScreenName, params: { isOnboarding: true } }];

let gatedAction: (() => void) | undefined;

function isFlowRoute({ name, params }: Route<string>): boolean {
    return SIGN_IN_SCREEN_NAMES.includes(name) || (params as { isOnboarding?: boolean })?.isOnboarding === true;
}

export function isSignInFlowOpen(): boolean {
    return navigationRef.getRootState()?.routes.some(isFlowRoute) ?? false;
}

/** Opens SignIn above the current screen, which stays mounted. */
export function openSignInFlow(action?: () => void): void {
    gatedAction = action;
    navigationRef.navigate('SignIn');
}

/** Removes the sign-in screens. A new account sees onboarding in their place. */
export function closeSignInFlow({ isNewAccount = false }: { isNewAccount?: boolean } = {}): void {
    const state = navigationRef.getRootState();
    if (!state) return;
    const nextRoutes = isNewAccount ? ONBOARDING_ROUTES.filter(({ name }) => state.routeNames.includes(name)) : [];
    const routes = [...state.routes.filter((route) => !isFlowRoute(route)), ...nextRoutes];
    navigationRef.dispatch({
        ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
        target: state.key
    });
}

/** Returns the action that opened the flow and forgets it, so that it runs at most once. */
export function takeGatedAction(): (() => void) | undefined {
    const action = gatedAction;
    gatedAction = undefined;
    return action;
}
