import { BYTES_PER_MEGABYTE, ERROR_DEFINITIONS, type RouteDefinition, type RouteResponse } from '@kho-zin/contract';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { ApiError, hasErrorCode } from './api-error';
import { buildRequestConfig, parseResponse, sendRequest, type ApiRequest } from './http-client';
import { getAccessToken, refreshSession } from './session';

type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'>;

/** Sends a request with the access token, and once more with a new token if that one has expired. */
async function sendAuthenticatedRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const accessToken = getAccessToken();
    try {
        return await sendRequest(config, accessToken);
    } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
        if (getAccessToken() === accessToken) await refreshSession();
        const renewedToken = getAccessToken();
        if (!renewedToken) throw error;
        return sendRequest(config, renewedToken);
    }
}

export function getRequestFile(request: unknown): File | undefined {
    return (request as { file?: File }).file;
}

/** Gives the server's refusal of an oversize file without uploading it first. */
function assertFileSize({ upload }: RouteDefinition, file: File | undefined): void {
    if (!upload || !file || file.size <= upload.maxBytes) return;
    throw new ApiError(ERROR_DEFINITIONS.file_too_large.status, {
        code: 'file_too_large',
        message: `file.size ${file.size} exceeds maxBytes ${upload.maxBytes}`,
        details: { maxMegabytes: upload.maxBytes / BYTES_PER_MEGABYTE }
    });
}

export async function callApi<Route extends RouteDefinition>(
    route: Route,
    request: ApiRequest<Route>,
    options?: CallOptions
): Promise<RouteResponse<Route>> {
    assertFileSize(route, getRequestFile(request));
    return parseResponse(route, await sendAuthenticatedRequest({ ...buildRequestConfig(route, request), ...options }));
}

/** Fetches a server-relative URL that requires the access token. */
export async function fetchBlob(url: string, signal: AbortSignal): Promise<Blob> {
    const response = await sendAuthenticatedRequest({ url, signal, responseType: 'blob' });
    return response.data as Blob;
}

/** `filename*` holds a name with accents (RFC 6266); `filename` is then only its ASCII fallback. */
function parseFileName(contentDisposition: string): string {
    const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(contentDisposition)?.[1];
    if (encodedName) return decodeURIComponent(encodedName);
    return /filename="?([^";]+)/i.exec(contentDisposition)?.[1] ?? 'kho-zin';
}

/** Saves the response of a `file` route to the browser's downloads, under the name that the server gave it. */
export async function downloadFile<Route extends RouteDefinition>(
    route: Route,
    request: ApiRequest<Route>
): Promise<void> {
    const response = await sendAuthenticatedRequest({ ...buildRequestConfig(route, request), responseType: 'blob' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(response.data as Blob);
    link.download = parseFileName(String(response.headers['content-disposition']));
    link.click();
    URL.revokeObjectURL(link.href);
}
