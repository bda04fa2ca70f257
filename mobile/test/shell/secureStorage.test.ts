import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceSecureStorage } from '../../src/gateways/secureStorage';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
    deleteItemAsync: async (key: string) => mockKeychain.delete(key)
}));

test('a stored value is read back', async () => {
    await deviceSecureStorage.setItem('session', 'tokens');

    expect(await deviceSecureStorage.getItem('session')).toBe('tokens');
});

test('a value that an earlier installation left in the keychain is deleted', async () => {
    await deviceSecureStorage.setItem('session', 'tokens');
    await AsyncStorage.clear();

    expect(await deviceSecureStorage.getItem('session')).toBeNull();
    expect(mockKeychain.size).toBe(0);
});
