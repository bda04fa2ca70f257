import type { Translation } from '../translation';
import type { common as vietnamese } from '../vi/common';

export const common: Translation<typeof vietnamese> = {
    errors: {
        offline: 'Kho Zin cannot be reached. Check your connection and try again.',
        timeout: 'The server took too long to answer. Please try again.',
        invalid_response: 'The reply from the server could not be read. Try again or update the app.',
        unexpected: 'Something went wrong. Please try again.'
    }
};
