import { getAdapter, type AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { CrashReportGateway } from './crashReports';
import { deviceFiles, type FileGateway } from './files';
import { HtmlWebView, type HtmlViewProps } from './HtmlWebView';
import { NativeCalendar, type CalendarProps } from './NativeCalendar';
import { createNetInfoGateway, type NetworkGateway } from './network';
import type { PushGateway } from './push';
import { deviceSecureStorage, type SecureStorageGateway } from './secureStorage';
import { deviceSharing, type SharingGateway } from './sharing';
import { createSocketIoGateway, type SocketGateway } from './socket';
import { deviceSystem, type SystemGateway } from './system';

/** The app's access to the server and to the operating system. The entry point supplies the implementations. */
export interface Gateways {
    http: AxiosAdapter;
    socket: SocketGateway;
    network: NetworkGateway;
    secureStorage: SecureStorageGateway;
    files: FileGateway;
    sharing: SharingGateway;
    system: SystemGateway;
    HtmlView: ComponentType<HtmlViewProps>;
    Calendar: ComponentType<CalendarProps>;
    push: PushGateway;
    crashReports: CrashReportGateway;
}

/** Push and crash reports install process-wide handlers, so the entry point starts those two itself. */
export function createDeviceGateways(apiUrl: string): Omit<Gateways, 'push' | 'crashReports'> {
    return {
        http: getAdapter('xhr'),
        socket: createSocketIoGateway(apiUrl),
        network: createNetInfoGateway(apiUrl),
        secureStorage: deviceSecureStorage,
        files: deviceFiles,
        sharing: deviceSharing,
        system: deviceSystem,
        HtmlView: HtmlWebView,
        Calendar: NativeCalendar
    };
}
