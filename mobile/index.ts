import { registerRootComponent } from 'expo';
import { parseProductionConfig } from './src/config';
import { createApp } from './src/createApp';
import { createDeviceGateways } from './src/gateways';
import { startCrashReports } from './src/gateways/crashReports';
import { createDevicePushGateway } from './src/gateways/devicePush';
import { InsecureServerScreen } from './src/screens/InsecureServerScreen';

const crashReports = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
const config = parseProductionConfig(process.env.EXPO_PUBLIC_API_URL);

if (config) {
    const gateways = { ...createDeviceGateways(config.apiUrl), push: createDevicePushGateway(), crashReports };
    registerRootComponent(createApp({ config, gateways }));
} else {
    registerRootComponent(InsecureServerScreen);
}
