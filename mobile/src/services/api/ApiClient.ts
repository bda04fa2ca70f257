import {
    buildRouteUrl,
    IDEMPOTENCY_KEY_HEADER,
    type RouteDefinition,
    type RouteRequest,
    type RouteResponse
} from '@kho-zin/contract';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';
import { FILE_TRANSFER_TIMEOUT_MS } from '../../constants/network';
import type { FileGateway, LocalFile } from '../../gateways/files';
import type { FileContent } from '../../gateways/sharing';
import { ApiError, hasErrorCode } from '../../utils/ApiError';
import { createAccountGuard } from '../session/accountGuard';
import type { SessionService } from '../session/SessionService';
import type { HttpTransport } from './httpTransport';
import { parseReply } from './parseReply';

interface UploadOptions {
    /** Receives the uploaded fraction, from 0 to 1. */
    onProgress?: (fraction: number) => void;
}

export type ApiRequest<Route extends RouteDefinition> = RouteRequest<Route, LocalFile> &
    (Route extends { upload: object } ? UploadOptions : unknown);

export type ApiResponse<Route extends RouteDefinition> = Route['response'] extends 'file'
    ? FileContent
    : RouteResponse<Route>;

/** The parts that an ApiRequest can have, whatever its route. */
export interface RequestParts extends UploadOptions {
    params?: Record<string, unknown>;
    query?: Record<string, unknown>;
    body?: object;
    file?: LocalFile;
    idempotencyKey?: string;
}

const DOWNLOAD_CONFIG: AxiosRequestConfig = { responseType: 'arraybuffer', timeout: FILE_TRANSFER_TIMEOUT_MS };

function readFileContent({ data, headers }: AxiosResponse<unknown>): FileContent {
    const mimeType = String(headers['content-type']).replace(/;.*/, '');
    return { bytes: new Uint8Array(data as ArrayBuffer), mimeType };
}

/** Calls the contract's routes as the current account. */
export class ApiClient {
    constructor(
        private readonly sendRequest: HttpTransport,
        private readonly session: SessionService,
        private readonly files: FileGateway
    ) {}

    /** Resolves to the validated reply of `route`, or rejects with an ApiError. */
    async call<Route extends RouteDefinition>(
        route: Route,
        request: ApiRequest<Route>,
        signal?: AbortSignal
    ): Promise<ApiResponse<Route>> {
        const config = { ...(await this.buildConfig(route, (request ?? {}) as RequestParts)), signal };
        // The sign-in routes take credentials in the body and must work while the access token is invalid.
        const response = await (route.path.startsWith('/auth/')
            ? this.sendRequest(config, null)
            : this.sendAuthenticated(config, route.access === 'public'));

        if (route.response === 'empty') return undefined as ApiResponse<Route>;
        if (route.response === 'file') return readFileContent(response) as ApiResponse<Route>;
        return parseReply(route.response, response.data) as ApiResponse<Route>;
    }

    /** Downloads a protected file by the server-relative URL that a reply carries. */
    async download(url: string, signal?: AbortSignal): Promise<FileContent> {
        return readFileContent(await this.sendAuthenticated({ ...DOWNLOAD_CONFIG, url, signal }, false));
    }

    /** Reads protected JSON by the server-relative URL that a reply carries. */
    async fetchJson<Reply>(url: string, schema: z.ZodType<Reply>, signal?: AbortSignal): Promise<Reply> {
        const response = await this.sendAuthenticated({ url, signal }, false);
        return parseReply(schema, response.data);
    }

    private async buildConfig(route: RouteDefinition, request: RequestParts): Promise<AxiosRequestConfig> {
        const config: AxiosRequestConfig = {
            method: route.method,
            url: buildRouteUrl(route, request.params),
            params: request.query,
            data: request.body,
            headers: { [IDEMPOTENCY_KEY_HEADER]: request.idempotencyKey },
            ...(route.response === 'file' && DOWNLOAD_CONFIG)
        };
        if (!request.file) return config;

        const form = new FormData();
        for (const [name, value] of Object.entries(request.body ?? {})) {
            if (value !== undefined && value !== null) form.append(name, String(value));
        }
        await this.files.appendFilePart(form, 'file', request.file);
        return {
            ...config,
            data: form,
            headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
            timeout: FILE_TRANSFER_TIMEOUT_MS,
            onUploadProgress: ({ progress = 0 }) => request.onProgress?.(Math.min(progress, 1))
        };
    }

    /** Sends with the access token. After a 401, renews the token and replays the request once. */
    private async sendAuthenticated(config: AxiosRequestConfig, allowsGuest: boolean): Promise<AxiosResponse<unknown>> {
        const assertSameAccount = createAccountGuard();

        const sendAttempt = async (isReplay: boolean): Promise<AxiosResponse<unknown>> => {
            if (!allowsGuest) await this.session.waitWhileExpired();
            assertSameAccount();
            const accessToken = this.session.getAccessToken();
            if (!accessToken && !allowsGuest) throw new ApiError('unauthenticated');
            try {
                return await this.sendRequest(config, accessToken);
            } catch (error) {
                if (isReplay || !accessToken || !hasErrorCode(error, 'unauthenticated')) throw error;
                await this.session.renewAccessToken(accessToken);
                return sendAttempt(true);
            }
        };

        const response = await sendAttempt(false);
        assertSameAccount();
        return response;
    }
}
