import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import { Notice } from '../ui';

/** A notice whose action calls the hotline, if one is set. */
export function HotlineNotice(props: Omit<ComponentProps<typeof Notice>, 'action'>): ReactNode {
    const { t } = useTranslation('stores');
    const hotline = usePublicSettings()?.hotline;
    const callPhone = usePhoneCall();
    return (
        <Notice
            {...props}
            action={hotline ? { label: t('suspension.callHotline'), onPress: () => callPhone(hotline) } : undefined}
        />
    );
}
