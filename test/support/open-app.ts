import { randomUUID } from 'node:crypto';
import type { Language } from '@kho-zin/contract';
import { test } from '@playwright/test';
import { createSession, type Account } from './accounts';
import { writeCameraVideo } from './fake-camera';
import type { PageFactory } from './page-factory';

const PHONE_VIEWPORT = { width: 390, height: 844 };
/** The status bar and the home indicator of a phone of that size. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface AppOptions {
    /** Opens the app already signed in. */
    account?: Account;
    path?: string;
    colorScheme?: 'light' | 'dark';
    language?: Language;
    width?: number;
    /** A PNG or JPEG that the camera sees. */
    cameraImage?: Buffer;
    cameraDenied?: boolean;
}

async function createCameraArgs({ cameraImage, cameraDenied }: AppOptions) {
    if (cameraDenied) return ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
    if (!cameraImage) return [];
    const videoPath = test.info().outputPath(`${randomUUID()}.y4m`);
    await writeCameraVideo(cameraImage, videoPath);
    return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`];
}

/** Returns what an earlier launch of the app would have left in the browser's storage. */
async function createStoredValues(server: { url: string }, { account, language }: AppOptions) {
    const values: Record<string, object> = {};
    if (language) values.preferences = { state: { language }, version: 0 };
    if (account) {
        const { user, accessToken, refreshToken } = await createSession(server, account);
        values['secure:session'] = { userId: user.id, accessToken, refreshToken };
    }
    return Object.entries(values).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

export async function openApp(pages: PageFactory, server: { url: string }, options: AppOptions = {}) {
    const { path = '/', colorScheme, width = PHONE_VIEWPORT.width, cameraImage } = options;
    const localStorage = await createStoredValues(server, options);
    const page = await pages.openPage(
        {
            baseURL: server.url,
            viewport: { ...PHONE_VIEWPORT, width },
            hasTouch: true,
            colorScheme,
            permissions: ['clipboard-read', 'clipboard-write', ...(cameraImage ? ['camera'] : [])],
            storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] }
        },
        await createCameraArgs(options)
    );
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.goto(path);
    return page;
}
