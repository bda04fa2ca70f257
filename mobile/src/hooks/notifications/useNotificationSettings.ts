import { notificationRoutes, type NotificationSettings } from '@kho-zin/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getQueryKey } from '../../utils/queryKeys';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

interface NotificationSettingsControls {
    query: UseQueryResult<NotificationSettings>;
    /** The settings being saved, which the switches show at once. A failure puts them back. */
    pendingSettings: NotificationSettings | undefined;
    saveSettings: (settings: NotificationSettings) => void;
}

export function useNotificationSettings(): NotificationSettingsControls {
    const queryClient = useQueryClient();
    const update = useApiMutation(notificationRoutes.updateNotificationSettings, {
        onSuccess: (settings) =>
            queryClient.setQueryData(getQueryKey(notificationRoutes.getNotificationSettings, {}), settings)
    });
    return {
        query: useApiQuery(notificationRoutes.getNotificationSettings, {}),
        pendingSettings: update.isPending ? update.variables.body : undefined,
        saveSettings: (body) => update.mutate({ body })
    };
}
