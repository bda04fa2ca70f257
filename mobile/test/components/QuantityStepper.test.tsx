import { fireEvent, screen } from '@testing-library/react-native';
import { QuantityStepper } from '../../src/components/ui';
import { renderComponent } from './renderComponent';

function renderStepper(props: { value: number; max: number; onRemove?: () => void }) {
    const onChange = jest.fn();
    renderComponent(<QuantityStepper onChange={onChange} {...props} />);
    return { onChange, input: screen.getByLabelText('Số lượng') };
}

test('increase is disabled at the maximum', () => {
    renderStepper({ value: 5, max: 5 });
    expect(screen.getByRole('button', { name: 'Tăng số lượng' })).toBeDisabled();
});

test('decrease is disabled at the minimum', () => {
    renderStepper({ value: 1, max: 5 });
    expect(screen.getByRole('button', { name: 'Giảm số lượng' })).toBeDisabled();
});

test('decrease becomes remove at the minimum when onRemove is given', () => {
    const onRemove = jest.fn();
    renderStepper({ value: 1, max: 5, onRemove });
    fireEvent.press(screen.getByRole('button', { name: 'Xóa' }));
    expect(onRemove).toHaveBeenCalledTimes(1);
});

test('decreasing from above a lowered maximum goes to that maximum', () => {
    const { onChange } = renderStepper({ value: 40, max: 3 });
    fireEvent.press(screen.getByRole('button', { name: 'Giảm số lượng' }));
    expect(onChange).toHaveBeenCalledWith(3);
});

test('a typed quantity is reported before the input blurs', () => {
    const { onChange, input } = renderStepper({ value: 1, max: 48 });
    fireEvent.changeText(input, '12');
    expect(onChange).toHaveBeenCalledWith(12);
});

test('a typed quantity above the maximum is clamped with a message', () => {
    const { onChange, input } = renderStepper({ value: 1, max: 48 });
    fireEvent.changeText(input, '500');
    expect(onChange).toHaveBeenCalledWith(48);
    expect(screen.getByText('Số lượng tối đa là 48')).toBeOnTheScreen();
});

test.each(['', '0', '1,5', '-2'])('typing "%s" leaves the quantity unchanged', (text) => {
    const { onChange, input } = renderStepper({ value: 7, max: 48 });
    fireEvent.changeText(input, text);
    fireEvent(input, 'blur');
    expect(onChange).not.toHaveBeenCalled();
    expect(input).toHaveDisplayValue('7');
});
