import type { RouteDefinition } from '@kho-zin/contract';
import { useMutation } from '@tanstack/react-query';
import { downloadFile } from '../services/api-client';
import type { ApiRequest } from '../services/http-client';
import { showErrorToast } from '../services/toasts';

interface Download<Route extends RouteDefinition> {
    download: (request: ApiRequest<Route>) => void;
    isDownloading: boolean;
}

export function useDownload<Route extends RouteDefinition & { response: 'file' }>(route: Route): Download<Route> {
    const mutation = useMutation({
        mutationFn: (request: ApiRequest<Route>) => downloadFile(route, request),
        onError: showErrorToast
    });
    return { download: mutation.mutate, isDownloading: mutation.isPending };
}
