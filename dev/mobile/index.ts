import { createConfig } from '@kho-zin/mobile/src/config';
import { createApp } from '@kho-zin/mobile/src/createApp';
import { createDeviceGateways, type Gateways } from '@kho-zin/mobile/src/gateways';
import { registerRootComponent } from 'expo';
import { configureBarcodeDecoder } from './barcodeDecoder';
import { browserGateways } from './gateways/browserGateways';
import { createLocalPushGateway } from './gateways/localPush';
import './coveredScreens.css';

// This entry also runs on a phone, against the dev server that EXPO_PUBLIC_API_URL names.
const isBrowser = typeof document !== 'undefined';
const config = createConfig(process.env.EXPO_PUBLIC_API_URL ?? window.location.origin);

const gateways: Gateways = {
    ...createDeviceGateways(config.apiUrl),
    ...(isBrowser && browserGateways),
    push: createLocalPushGateway(),
    crashReports: { reportError: console.error }
};

if (isBrowser) void configureBarcodeDecoder();
registerRootComponent(createApp({ config, gateways }));
