import type { RouteDefinition } from '@kho-zin/contract';
import { useMutation } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { useServices } from '../contexts/ServicesContext';
import type { FileContent } from '../gateways/sharing';
import type { ApiRequest } from '../services/api/ApiClient';
import { showToast } from '../stores/toastStore';
import { useErrorText } from './useErrorText';

interface FileRoute extends RouteDefinition {
    response: 'file';
}

interface FileSharing {
    isSharing: boolean;
    /** Downloads a server-relative `url` with the bearer token, then opens the share sheet. */
    shareUrl: (fileName: string, url: string) => void;
    shareRoute: <Route extends FileRoute>(fileName: string, route: Route, request: NoInfer<ApiRequest<Route>>) => void;
    shareBase64: (fileName: string, base64: string, mimeType: string) => void;
}

export function useShareFile(): FileSharing {
    const { api, gateways } = useServices();
    const getErrorText = useErrorText();
    const { mutate, isPending } = useMutation({
        mutationFn: async ({ fileName, loadContent }: { fileName: string; loadContent: () => Promise<FileContent> }) =>
            gateways.sharing.shareFile(fileName, await loadContent()),
        onError: (error) => showToast({ tone: 'error', message: getErrorText(error) })
    });

    return {
        isSharing: isPending,
        shareUrl: (fileName, url) => mutate({ fileName, loadContent: () => api.download(url) }),
        shareRoute: (fileName, route, request) =>
            mutate({ fileName, loadContent: () => api.call(route, request) as Promise<FileContent> }),
        // Native encoders wrap base64 in lines.
        shareBase64: (fileName, base64, mimeType) =>
            mutate({
                fileName,
                loadContent: async () => ({ bytes: new Uint8Array(toByteArray(base64.replace(/\s/g, ''))), mimeType })
            })
    };
}
