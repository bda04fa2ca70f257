import { createNavigationContainerRef, NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { TextField } from '../../src/components/form';
import { Button, Screen, ScreenHeader } from '../../src/components/ui';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { useForm } from '../../src/hooks/useForm';
import { renderComponent } from './renderComponent';

const Stack = createNativeStackNavigator();

function EditorScreen() {
    const navigation = useNavigation();
    const form = useForm({
        schema: z.object({ note: z.string() }),
        initialValues: { note: '' },
        onSubmit: () => navigation.goBack()
    });
    useDiscardGuard(form.hasUnsavedChanges);
    return (
        <Screen header={<ScreenHeader title="Sửa" />} footer={<Button label="Lưu" onPress={form.submitForm} />}>
            <TextField form={form} name="note" label="Ghi chú" />
        </Screen>
    );
}

test.each([
    ['back leaves an unchanged form at once', '', ['Quay lại'], 'List'],
    ['back stays on a changed form when the user keeps editing', 'Giao sớm', ['Quay lại', 'Nhập tiếp'], 'Editor'],
    ['back leaves a changed form when the user discards it', 'Giao sớm', ['Quay lại', 'Bỏ thay đổi'], 'List'],
    ['onSubmit leaves a changed form without asking', 'Giao sớm', ['Lưu'], 'List']
])('%s', async (_title, note, buttonNames, expectedRouteName) => {
    const navigationRef = createNavigationContainerRef();
    renderComponent(
        <NavigationContainer ref={navigationRef} initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="List">{() => null}</Stack.Screen>
                <Stack.Screen name="Editor" component={EditorScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );

    await userEvent.paste(screen.getByLabelText('Ghi chú'), note);
    for (const name of buttonNames) await userEvent.press(screen.getByRole('button', { name }));

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
});
