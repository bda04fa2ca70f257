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
            options={{
                // Not `presentation: 'modal'`, which on iOS would cover the app's toasts.
                animation: isModal ? 'slide_from_bottom' : 'default',
                // From iOS 26 a swipe anywhere goes back by default, which competes with panning a diagram.
                fullScreenGestureEnabled: name === 'Diagram' ? false : undefined
            }}
            layout={({ children }) => <ScreenBoundary requiresSignIn={requiresSignIn}>{children}</ScreenBoundary>}
        />
    );
}
