import { accountRoutes, authRoutes } from '@kho-zin/contract';
import { useEffect, useEffectEvent } from 'react';
import { useApiMutation } from '../useApiMutation';
import { useCurrentUser } from '../useCurrentUser';
import { useIsOnline } from '../useIsOnline';
import { useLanguage } from '../useLanguage';

/** Saves this device's language to the account, because the server writes notifications and mail in it. */
export function useLanguageSync(): void {
    const user = useCurrentUser();
    const language = useLanguage();
    const isOnline = useIsOnline();
    const updateProfile = useApiMutation(accountRoutes.updateProfile, {
        invalidates: [authRoutes.getCurrentUser],
        silentErrors: 'all'
    });

    const saveLanguage = useEffectEvent(() => {
        // After an earlier save, `user` may not reflect it yet.
        const isSaved = updateProfile.isIdle && user?.language === language;
        if (user && isOnline && !isSaved) updateProfile.mutate({ body: { language } });
    });
    // Not on a change of `user.language`, or two devices in different languages would overwrite each other forever.
    useEffect(() => saveLanguage(), [user?.id, language, isOnline]);
}
