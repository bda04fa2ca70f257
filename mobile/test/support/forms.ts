import type { User } from '@kho-zin/contract';
import { fireEvent, screen, userEvent, act } from '@testing-library/react-native';
import { USER_PASSWORD } from './users';

/** Sets the text of the field with `label`, and waits for the form's validation. */
export async function fillField(label: string, text: string) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
}

/** Fills and submits the open sign-in screen. `user` must be in `api.users`. */
export async function submitSignIn(user: User, password = USER_PASSWORD) {
    await fillField('Số điện thoại hoặc e-mail', user.phone!);
    await fillField('Mật khẩu', password);
    await userEvent.press(screen.getByRole('button', { name: 'Đăng nhập' }));
}
