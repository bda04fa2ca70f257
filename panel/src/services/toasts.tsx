import { notifications } from '@mantine/notifications';
import { IoAlert, IoCheckmark } from 'react-icons/io5';
import { getErrorText } from './api-error';

const ERROR_DURATION_MS = 8000;

export function showSuccessToast(message: string): void {
    notifications.clean();
    notifications.show({ message, color: 'green', icon: <IoCheckmark size={18} /> });
}

export function showErrorToast(error: unknown): void {
    notifications.clean();
    notifications.show({
        message: getErrorText(error),
        color: 'red',
        icon: <IoAlert size={18} />,
        autoClose: ERROR_DURATION_MS
    });
}
