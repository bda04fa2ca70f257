import { createTextSchema, locationSchema, moneySchema, type StreetLocation } from '@kho-zin/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { LocationFields, MoneyField, ReasonSheet, TextField } from '../../src/components/form';
import { Button, Text } from '../../src/components/ui';
import { useForm } from '../../src/hooks/useForm';
import { ApiError } from '../../src/utils/ApiError';
import { renderComponent } from './renderComponent';

const listingSchema = z.object({ name: createTextSchema(50), price: moneySchema });

function ListingForm({ onSubmit }: { onSubmit: (listing: unknown) => unknown }) {
    const form = useForm({
        schema: listingSchema,
        initialValues: { name: '', price: null as number | null },
        errorFields: { timeout: 'name' },
        onSubmit
    });
    return (
        <>
            <TextField form={form} name="name" label="Tên" />
            <MoneyField form={form} name="price" label="Giá" />
            {form.hasUnsavedChanges && <Text>Chưa lưu</Text>}
            <Button label="Lưu" onPress={form.submitForm} />
        </>
    );
}

function LocationForm({ location }: { location: StreetLocation }) {
    const form = useForm({
        schema: z.object({ location: locationSchema }),
        initialValues: { location },
        onSubmit: jest.fn()
    });
    return <LocationFields form={form} name="location" />;
}

const pressButton = (name: string | RegExp) => userEvent.press(screen.getByRole('button', { name }));

async function submitListing(onSubmit: jest.Mock) {
    renderComponent(<ListingForm onSubmit={onSubmit} />);
    await userEvent.type(screen.getByLabelText('Tên'), ' Bugi ');
    await userEvent.type(screen.getByLabelText('Giá'), '185000');
    await pressButton('Lưu');
}

describe('useForm', () => {
    test('submitting an empty form shows an error under each field', async () => {
        const onSubmit = jest.fn();
        renderComponent(<ListingForm onSubmit={onSubmit} />);
        await pressButton('Lưu');
        expect(screen.getAllByText('Vui lòng điền mục này')).toHaveLength(2);
        expect(onSubmit).not.toHaveBeenCalled();
    });

    test('typing in one field shows no error under an untouched one', async () => {
        renderComponent(<ListingForm onSubmit={jest.fn()} />);
        await userEvent.type(screen.getByLabelText('Tên'), 'Bugi');
        expect(screen.queryByText('Vui lòng điền mục này')).toBeNull();
    });

    test('onSubmit receives the parsed output', async () => {
        const onSubmit = jest.fn();
        await submitListing(onSubmit);
        expect(onSubmit.mock.calls).toEqual([[{ name: 'Bugi', price: 185_000 }]]);
    });

    test('a saved form has no unsaved changes', async () => {
        await submitListing(jest.fn());
        expect(screen.queryByText('Chưa lưu')).toBeNull();
    });

    test('a rejected submission shows the error and keeps the values', async () => {
        await submitListing(jest.fn().mockRejectedValue(new ApiError('offline')));
        expect(screen.getByText(/Không kết nối được/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Giá')).toHaveDisplayValue('185.000');
        expect(screen.getByText('Chưa lưu')).toBeOnTheScreen();
    });

    test('an error listed in errorFields stays under its field until the field changes', async () => {
        await submitListing(jest.fn().mockRejectedValue(new ApiError('timeout')));
        expect(screen.getByText(/phản hồi quá lâu/)).toBeOnTheScreen();
        await userEvent.type(screen.getByLabelText('Tên'), 'A');
        expect(screen.queryByText(/phản hồi quá lâu/)).toBeNull();
    });
});

describe('LocationFields', () => {
    async function searchProvince(query: string) {
        renderComponent(<LocationForm location={{ province: '01', ward: '00004', street: '1 Đội Cấn' }} />);
        await pressButton('Tỉnh, thành phố: TP. Hà Nội');
        await userEvent.paste(screen.getByLabelText('Tìm theo tên mới hoặc tên cũ'), query);
    }

    test('a former province name finds the province that it merged into', async () => {
        await searchProvince('binh duong');
        expect(screen.getByRole('radio')).toHaveTextContent(/^TP\. Hồ Chí Minh.*Bình Dương/);
    });

    test('choosing another province clears the ward', async () => {
        await searchProvince('binh duong');
        await userEvent.press(screen.getByRole('radio'));
        await pressButton('Tỉnh, thành phố: TP. Hồ Chí Minh');
        await userEvent.press(screen.getByRole('radio', { name: 'TP. Hà Nội' }));
        expect(screen.queryByText('Phường Ba Đình')).toBeNull();
    });

    test('choosing the same province keeps the ward', async () => {
        await searchProvince('ha noi');
        await userEvent.press(screen.getByRole('radio', { name: 'TP. Hà Nội' }));
        expect(screen.getByText('Phường Ba Đình')).toBeOnTheScreen();
    });
});

describe('ReasonSheet', () => {
    function renderSheet(onSubmit = jest.fn()) {
        const onClose = jest.fn();
        renderComponent(
            <ReasonSheet
                isOpen
                title="Hủy đơn"
                submitLabel="Gửi"
                presets={['Đặt nhầm']}
                onSubmit={onSubmit}
                onClose={onClose}
            />
        );
        return { onSubmit, onClose };
    }

    test('submits a preset and closes', async () => {
        const { onSubmit, onClose } = renderSheet();
        await userEvent.press(screen.getByRole('radio', { name: 'Đặt nhầm' }));
        await pressButton('Gửi');
        expect(onSubmit).toHaveBeenCalledWith('Đặt nhầm');
        expect(onClose).toHaveBeenCalledTimes(1);
    });

    test('stays open under one error toast when the submission fails', async () => {
        const { onClose } = renderSheet(jest.fn().mockRejectedValue(new ApiError('offline')));
        await userEvent.press(screen.getByRole('radio', { name: 'Đặt nhầm' }));
        await pressButton('Gửi');
        expect(screen.getAllByText(/Không kết nối được/)).toHaveLength(1);
        expect(onClose).not.toHaveBeenCalled();
    });

    test.each([
        ['Nhập tiếp', 0],
        ['Bỏ thay đổi', 1]
    ])('closing with typed text asks first, and "%s" closes it %i times', async (answer, closeCount) => {
        const { onClose } = renderSheet();
        await userEvent.type(screen.getByLabelText('Lý do'), 'Sai');
        await pressButton('Đóng');
        await pressButton(answer);
        expect(onClose).toHaveBeenCalledTimes(closeCount);
    });
});
