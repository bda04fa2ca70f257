import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Button } from '../../src/components/ui';
import { renderComponent } from './renderComponent';

test('a button calls onPress without the event', () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Đặt hàng" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Đặt hàng' }), { nativeEvent: {} });
    expect(onPress.mock.calls).toEqual([[]]);
});

test('a busy button keeps its name and ignores presses', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Đặt hàng" isBusy onPress={onPress} />);
    await userEvent.press(screen.getByRole('button', { name: 'Đặt hàng', busy: true }));
    expect(onPress).not.toHaveBeenCalled();
});
