import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { AppModal, Text } from '../../src/components/ui';
import { renderComponent } from './renderComponent';

function LabelledModal({ label, children }: { label: string; children?: ReactNode }) {
    return (
        <AppModal label={label} onRequestClose={jest.fn()}>
            <Text>{label}</Text>
            {children}
        </AppModal>
    );
}

test('a modal is hidden while another screen covers its own', async () => {
    const Stack = createNativeStackNavigator();
    const navigation = createNavigationContainerRef<{ Form: undefined; SignIn: undefined }>();
    renderComponent(
        <NavigationContainer ref={navigation}>
            <Stack.Navigator>
                <Stack.Screen name="Form">{() => <LabelledModal label="sheet" />}</Stack.Screen>
                <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
            </Stack.Navigator>
        </NavigationContainer>
    );

    await act(async () => navigation.navigate('SignIn'));
    expect(screen.queryByText('sheet', { includeHiddenElements: true })).toBeNull();

    await act(async () => navigation.goBack());
    expect(screen.getByText('sheet')).toBeOnTheScreen();
});

test('on iOS a nested modal presents no second view controller', () => {
    renderComponent(<LabelledModal label="outer" />);

    screen.rerender(
        <LabelledModal label="outer">
            <LabelledModal label="inner" />
        </LabelledModal>
    );

    expect(screen.getByText('inner')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
});

test('on iOS a modal that replaces another presents no view controller', () => {
    renderComponent(<LabelledModal key="first" label="first" />);

    screen.rerender(<LabelledModal key="second" label="second" />);

    expect(screen.getByText('second')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
