import * as Device from 'expo-device';
import * as Linking from 'expo-linking';
import { Appearance, type ColorSchemeName } from 'react-native';

export interface SystemGateway {
    /** The phone's model, which labels its session in the list of signed-in devices. */
    deviceName: string | undefined;
    openSettings: () => Promise<void>;
    callPhone: (phoneNumber: string) => Promise<void>;
    setColorScheme: (scheme: ColorSchemeName) => void;
}

export const deviceSystem: SystemGateway = {
    deviceName: Device.modelName ?? undefined,
    openSettings: Linking.openSettings,
    async callPhone(phoneNumber) {
        await Linking.openURL(`tel:${encodeURIComponent(phoneNumber)}`);
    },
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme)
};
