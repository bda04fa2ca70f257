import type { RouteDefinition, RouteResponse } from '@kho-zin/contract';
import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useCallback, useRef, useState } from 'react';
import { callApi, getRequestFile } from '../services/api-client';
import { ApiError } from '../services/api-error';
import type { ApiRequest } from '../services/http-client';
import { invalidateRoutes, shouldRetry } from '../services/query-client';
import { showErrorToast, showSuccessToast } from '../services/toasts';

interface ApiMutationOptions<Route extends RouteDefinition> {
    /** Routes that are refetched, before the mutation settles, after a success or a 409 conflict. */
    invalidates?: readonly RouteDefinition[];
    successMessage?: string | ((response: RouteResponse<Route>) => string);
    onSuccess?: (response: RouteResponse<Route>, request: ApiRequest<Route>) => void;
}

type ApiMutation<Route extends RouteDefinition> = UseMutationResult<RouteResponse<Route>, Error, ApiRequest<Route>> & {
    /** From 0 to 100, for a route with `upload`. */
    uploadPercent: number;
};

interface Attempt {
    requestHash: string;
    file: File | undefined;
    idempotencyKey: string;
}

/** Reuses the idempotency key of `failedAttempt` if `request` repeats it. */
function createAttempt(request: unknown, failedAttempt: Attempt | null): Attempt {
    const requestHash = hashKey([request]);
    const file = getRequestFile(request);
    if (failedAttempt?.requestHash === requestHash && failedAttempt.file === file) return failedAttempt;
    return { requestHash, file, idempotencyKey: crypto.randomUUID() };
}

/** `mutate` reports a failure in a toast. `mutateAsync` rejects instead, for forms and dialogs that show it inline. */
export function useApiMutation<Route extends RouteDefinition>(
    route: Route,
    { invalidates = [], successMessage, onSuccess }: ApiMutationOptions<Route> = {}
): ApiMutation<Route> {
    const [uploadPercent, setUploadPercent] = useState(0);
    const attemptRef = useRef<Attempt>(null);

    async function sendMutation(request: ApiRequest<Route>): Promise<RouteResponse<Route>> {
        if (route.idempotent) attemptRef.current = createAttempt(request, attemptRef.current);
        const keyedRequest = Object.assign({ idempotencyKey: attemptRef.current?.idempotencyKey }, request);
        setUploadPercent(0);
        const response = await callApi(route, keyedRequest, {
            onUploadProgress: route.upload && (({ progress = 0 }) => setUploadPercent(Math.round(progress * 100)))
        });
        attemptRef.current = null;
        return response;
    }

    const mutation = useMutation<RouteResponse<Route>, Error, ApiRequest<Route>>({
        mutationFn: sendMutation,
        retry: route.idempotent ? shouldRetry : false,
        onSuccess: async (response, request) => {
            await invalidateRoutes(invalidates);
            if (successMessage)
                showSuccessToast(typeof successMessage === 'string' ? successMessage : successMessage(response));
            onSuccess?.(response, request);
        },
        onError: async (error) => {
            if (error instanceof ApiError && error.status === HttpStatusCode.Conflict)
                await invalidateRoutes(invalidates);
        }
    });

    const { mutateAsync } = mutation;
    const mutate = useCallback<typeof mutation.mutate>(
        (...args) => void mutateAsync(...args).catch(showErrorToast),
        [mutateAsync]
    );
    return { ...mutation, mutate, uploadPercent };
}
