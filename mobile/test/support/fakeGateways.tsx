import { Text } from 'react-native';
import { createLocalPushGateway } from '../../../dev/mobile/gateways/localPush';
import type { Gateways } from '../../src/gateways';
import type { LocalDocument, LocalPhoto, PhotoSource } from '../../src/gateways/files';
import type { FakeServer } from './fakeServer';

export const TEST_CONFIG = { apiUrl: 'https://api.example.test', appVersion: '1.0.0' };

const PHOTO: LocalPhoto = {
    uri: 'file:///photo.jpg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    width: 1600,
    height: 1200
};
const DOCUMENT: LocalDocument = {
    uri: 'file:///document.pdf',
    name: 'document.pdf',
    mimeType: 'application/pdf',
    byteCount: 2048
};

function createFakeNetwork({ api }: FakeServer): Gateways['network'] {
    const listeners = new Set<(isReachable: boolean) => void>();
    return {
        subscribe(listener) {
            listeners.add(listener);
            listener(api.isReachable);
            return () => listeners.delete(listener);
        },
        checkReachability: () => listeners.forEach((listener) => listener(api.isReachable))
    };
}

function createFakeSecureStorage() {
    const values = new Map<string, string>();
    return {
        values,
        getItem: async (key: string) => values.get(key) ?? null,
        setItem: async (key: string, value: string) => void values.set(key, value),
        removeItem: async (key: string) => void values.delete(key)
    };
}

/** Returns gateways that talk to `server`. Calls to the operating system are Jest mocks that succeed by default. */
export function createFakeGateways(server: FakeServer) {
    return {
        http: server.api.adapter,
        socket: server.socket,
        network: createFakeNetwork(server),
        secureStorage: createFakeSecureStorage(),
        files: {
            requestCameraPermission: jest.fn(async (): Promise<boolean> => true),
            pickPhotos: jest.fn(async (_source: PhotoSource, _maxCount: number) => [PHOTO]),
            pickDocument: jest.fn(async (): Promise<LocalDocument | null> => DOCUMENT),
            appendFilePart: async (form, fieldName, file) => form.append(fieldName, file.name)
        },
        sharing: {
            shareFile: jest.fn().mockResolvedValue(undefined),
            deleteSharedFiles: jest.fn().mockResolvedValue(undefined)
        },
        system: {
            deviceName: 'Test phone',
            openSettings: jest.fn().mockResolvedValue(undefined),
            callPhone: jest.fn().mockResolvedValue(undefined),
            setColorScheme: jest.fn()
        },
        HtmlView: ({ html, accessibilityLabel }) => <Text aria-label={accessibilityLabel}>{html}</Text>,
        Calendar: ({ date, accessibilityLabel }) => <Text aria-label={accessibilityLabel}>{date}</Text>,
        push: createLocalPushGateway(),
        // Logged, so that an error which a screen's boundary catches does not pass unnoticed.
        crashReports: { reportError: jest.fn((error: unknown) => console.error(error)) }
    } satisfies Gateways;
}
