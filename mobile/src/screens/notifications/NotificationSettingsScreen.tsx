import { NOTIFICATION_KINDS, type NotificationKind, type NotificationSettings } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_KIND_ICONS } from '../../components/notifications/NotificationRow';
import { MenuCard, MenuRow, Notice, QueryView, Screen, ScreenHeader, SwitchRow, Text } from '../../components/ui';
import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenSettings } from '../../hooks/useOpenSettings';

interface SectionProps {
    settings: NotificationSettings;
    onChange: (settings: NotificationSettings) => void;
}

function AlertSection({ settings, onChange }: SectionProps): ReactNode {
    const { t } = useTranslation('notifications');
    const hasStore = Boolean(useCurrentUser()?.store);

    function setKindEnabled(kind: NotificationKind, isEnabled: boolean): void {
        const otherKinds = settings.silentKinds.filter((silentKind) => silentKind !== kind);
        onChange({ ...settings, silentKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
    }

    return (
        <>
            <MenuCard title={t('settings.alerts')}>
                {NOTIFICATION_KINDS.filter((kind) => kind !== 'store' || hasStore).map((kind) => (
                    <SwitchRow
                        key={kind}
                        {...NOTIFICATION_KIND_ICONS[kind]}
                        title={t(`kinds.${kind}.title`)}
                        subtitle={t(`kinds.${kind}.description`)}
                        value={!settings.silentKinds.includes(kind)}
                        onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
                    />
                ))}
            </MenuCard>
            <Text variant="caption" color="muted" align="center">
                {t('settings.alertsHint')}
            </Text>
        </>
    );
}

function MailSection({ settings, onChange }: SectionProps): ReactNode {
    const { t } = useTranslation('notifications');
    const navigation = useAppNavigation();
    const user = useCurrentUser();
    if (!user?.email || !user.isEmailVerified) {
        return (
            <Notice
                icon="mail-outline"
                title={t('settings.orderMail')}
                message={t('settings.mailUnverified')}
                action={{ label: t('settings.verifyEmail'), onPress: () => navigation.navigate('Profile') }}
            />
        );
    }
    return (
        <MenuCard title={t('settings.mail')}>
            <SwitchRow
                icon="mail-outline"
                title={t('settings.orderMail')}
                subtitle={t('settings.mailAddress', { email: user.email })}
                value={settings.isOrderMailEnabled}
                onChange={(isOrderMailEnabled) => onChange({ ...settings, isOrderMailEnabled })}
            />
        </MenuCard>
    );
}

export function NotificationSettingsScreen(): ReactNode {
    const { t } = useTranslation('notifications');
    const { query, pendingSettings, saveSettings } = useNotificationSettings();
    const openSettings = useOpenSettings();
    return (
        <Screen header={<ScreenHeader title={t('settings.title')} />}>
            <QueryView query={query}>
                {(savedSettings) => (
                    <>
                        <AlertSection settings={pendingSettings ?? savedSettings} onChange={saveSettings} />
                        <MailSection settings={pendingSettings ?? savedSettings} onChange={saveSettings} />
                        <MenuCard>
                            <MenuRow
                                icon="phone-portrait-outline"
                                tone="neutral"
                                title={t('settings.system')}
                                subtitle={t('settings.systemHint')}
                                onPress={openSettings}
                            />
                        </MenuCard>
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
