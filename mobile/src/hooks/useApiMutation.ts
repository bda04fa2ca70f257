import type { RouteDefinition } from '@kho-zin/contract';
import { hashKey, onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { ApiRequest, ApiResponse } from '../services/api/ApiClient';
import { showToast } from '../stores/toastStore';
import { ApiError, hasErrorCode, type ApiErrorCode } from '../utils/ApiError';
import { createUuid } from '../utils/createUuid';
import { useErrorText } from './useErrorText';
import { useInvalidateRoutes } from './useInvalidateRoutes';

export interface ApiMutationOptions<Route extends RouteDefinition> {
    /** Routes whose queries are refetched after success. */
    invalidates?: RouteDefinition[];
    successMessage?: string;
    /** Error codes that the caller presents itself, so they get no toast. */
    silentErrors?: ApiErrorCode[] | 'all';
    onSuccess?: (response: ApiResponse<Route>, request: ApiRequest<Route>) => void;
    onError?: (error: Error, request: ApiRequest<Route>) => void;
}

/**
 * Calls `route` on `mutate(request)`. For an idempotent route, an identical request reuses its Idempotency-Key until
 * it succeeds, so a retry after a lost reply is not applied twice.
 */
export function useApiMutation<Route extends RouteDefinition>(
    route: Route,
    { invalidates = [], successMessage, silentErrors = [], onSuccess, onError }: NoInfer<ApiMutationOptions<Route>> = {}
): UseMutationResult<ApiResponse<Route>, Error, ApiRequest<Route>> {
    const { api } = useServices();
    const getErrorText = useErrorText();
    const invalidateRoutes = useInvalidateRoutes();
    const keysByRequestHash = useRef(new Map<string, string>());

    async function callIdempotently(request: ApiRequest<Route>): Promise<ApiResponse<Route>> {
        const requestHash = hashKey([route.path, request]);
        const idempotencyKey = keysByRequestHash.current.get(requestHash) ?? createUuid();
        keysByRequestHash.current.set(requestHash, idempotencyKey);

        const response = await api.call(route, { idempotencyKey, ...(request as object) } as ApiRequest<Route>);
        keysByRequestHash.current.delete(requestHash);
        return response;
    }

    return useMutation({
        mutationFn: async (request) => {
            if (!onlineManager.isOnline()) throw new ApiError('offline');
            return route.idempotent ? callIdempotently(request) : api.call(route, request);
        },
        onSuccess: (response, request) => {
            invalidateRoutes(invalidates);
            if (successMessage) showToast({ tone: 'success', message: successMessage });
            onSuccess?.(response, request);
        },
        onError: (error, request) => {
            const isSilent = silentErrors === 'all' || hasErrorCode(error, ...silentErrors);
            if (!isSilent) showToast({ tone: 'error', message: getErrorText(error) });
            onError?.(error, request);
        }
    });
}
