import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ScreenBoundary } from '../components/layout/ScreenBoundary';
import type { ScreenDefinition, TabDefinition } from './types';

export const NativeStack = createNativeStackNavigator();

/** Screens draw their own header. */
export const SCREEN_OPTIONS = { headerShown: false };

interface StackScreen extends Pick<ScreenDefinition, 'requiresSignIn' | 'isModal'> {
    name: string;
    component: (ScreenDefinition | TabDefinition)['component'];
}

export function renderStackScreen({ name, component, requiresSignIn, isModal }: StackScreen): ReactElement {
    return (
        <NativeStack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            // Not `presentation: 'modal'`, which on iOS would cover the app's toasts and dialogs.
            options={{ animation: isModal ? 'slide_from_bottom' : 'default' }}
            layout={({ children }) => <ScreenBoundary requiresSignIn={requiresSignIn}>{children}</ScreenBoundary>}
        />
    );
}
