import {
    normalizeVoucherCode,
    partnerRoutes,
    pointsRoutes,
    type Redemption,
    type VoucherCredential,
    type VoucherPreview
} from '@kho-zin/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hasErrorCode } from '../../utils/ApiError';
import { useApiMutation } from '../useApiMutation';
import { OWN_PARTNER_ROUTES } from './useOwnPartner';

/** The errors that sending the same request again does not resolve. */
export const REFUSAL_CODES = [
    'voucher_already_used',
    'voucher_void',
    'voucher_unknown',
    'voucher_qr_invalid',
    'voucher_own',
    'voucher_own_store',
    'voucher_entry_locked',
    'daily_redemption_limit',
    'partner_suspended'
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

type RedemptionStep =
    | { name: 'idle' | 'checking' }
    | { name: 'valid'; preview: VoucherPreview; isConfirming: boolean; confirm: () => void }
    | { name: 'failed'; error: Error; retry: () => void }
    | { name: 'redeemed'; redemption: Redemption };

export interface VoucherRedemption {
    step: RedemptionStep;
    codeText: string;
    /** Checks the code as soon as it is complete. */
    changeCodeText: (text: string) => void;
    checkVoucher: (credential: VoucherCredential) => void;
}

function playErrorHaptic(): void {
    void notificationAsync(NotificationFeedbackType.Error);
}

export function useVoucherRedemption(): VoucherRedemption {
    const [codeText, setCodeText] = useState('');
    // A mutation, because an automatic refetch of an unknown code would count against the lock.
    const lookup = useApiMutation(partnerRoutes.lookUpVoucher, { silentErrors: 'all', onError: playErrorHaptic });
    const redeem = useApiMutation(partnerRoutes.redeemVoucher, {
        invalidates: [...OWN_PARTNER_ROUTES, pointsRoutes.getPointsHistory],
        silentErrors: [...REFUSAL_CODES],
        onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
        onError: playErrorHaptic
    });

    function resetCodeEntry(text: string): void {
        setCodeText(text);
        lookup.reset();
        redeem.reset();
    }

    function checkVoucher({ code, secret }: VoucherCredential): void {
        Keyboard.dismiss();
        resetCodeEntry(code);
        lookup.mutate({ params: { code }, body: { secret } });
    }

    function changeCodeText(text: string): void {
        const code = normalizeVoucherCode(text);
        if (!code) resetCodeEntry(text);
        else if (code !== codeText) checkVoucher({ code });
    }

    function getStep(): RedemptionStep {
        if (lookup.isIdle) return { name: 'idle' };
        if (redeem.data) return { name: 'redeemed', redemption: redeem.data };
        const request = lookup.variables;
        // After a network error the preview stays, so that confirming again reuses the idempotency key.
        const error = hasErrorCode(redeem.error, ...REFUSAL_CODES) ? redeem.error : lookup.error;
        if (error) return { name: 'failed', error, retry: () => lookup.mutate(request) };
        if (!lookup.data) return { name: 'checking' };
        return {
            name: 'valid',
            preview: lookup.data,
            isConfirming: redeem.isPending,
            confirm: () => redeem.mutate(request)
        };
    }

    return { step: getStep(), codeText, changeCodeText, checkVoucher };
}
