import axios, { AxiosError, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../constants/network';
import type { Gateways } from '../../gateways';
import { ApiError } from '../../utils/ApiError';
import { reportReachability } from '../connectivity';
import { parseErrorReply } from './parseReply';

/** Sends one request. Resolves to a 2xx response; any other outcome except cancellation rejects with an ApiError. */
export type HttpTransport = (config: AxiosRequestConfig, accessToken: string | null) => Promise<AxiosResponse<unknown>>;

/** A refused download carries its JSON error as bytes. */
function decodeErrorBody({ data, config }: AxiosResponse<unknown>): unknown {
    if (config.responseType !== 'arraybuffer') return data;
    try {
        return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
    } catch {
        return null;
    }
}

export function createHttpTransport(apiUrl: string, { http, network }: Gateways): HttpTransport {
    const client = axios.create({
        baseURL: apiUrl,
        // The bearer token must not follow an absolute URL to another host.
        allowAbsoluteUrls: false,
        adapter: http,
        timeout: REQUEST_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        paramsSerializer: { indexes: null },
        validateStatus: null
    });

    function rethrowAsApiError(error: unknown): never {
        if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
        reportReachability(network, false);
        throw new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
    }

    return async (config, accessToken) => {
        const headers = { ...config.headers, Authorization: accessToken ? `Bearer ${accessToken}` : undefined };
        const response = await client.request<unknown>({ ...config, headers }).catch(rethrowAsApiError);

        // A proxy answers 502 to 504 for a server that is down.
        const isServerDown = response.status >= 502;
        reportReachability(network, !isServerDown);
        if (response.status < 300) return response;
        throw (
            parseErrorReply(decodeErrorBody(response)) ??
            new ApiError(isServerDown ? 'service_unavailable' : 'invalid_response')
        );
    };
}
