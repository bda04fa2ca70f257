import { formatDate, formatPhoneNumber, type User } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountNotice, DisplayNameSheet } from '../../components/account';
import {
    Avatar,
    Card,
    IconButton,
    MenuCard,
    MenuRow,
    QueryView,
    Row,
    Screen,
    ScreenHeader,
    Stack,
    Text
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import type { ScreenProps } from '../../navigation/types';

function NameCard({ user }: { user: User }): ReactNode {
    const { t } = useTranslation('account');
    const [isEditing, setIsEditing] = useState(false);
    return (
        <Card>
            <Row gap="md">
                <Avatar name={user.displayName} size={52} />
                <Stack flex>
                    <Text variant="heading">{user.displayName}</Text>
                    <Text variant="caption" color="muted">
                        {t('profile.memberSince', { date: formatDate(user.createdAt) })}
                    </Text>
                </Stack>
                <IconButton
                    icon="create-outline"
                    variant="tonal"
                    label={t('profile.changeName')}
                    onPress={() => setIsEditing(true)}
                />
            </Row>
            {isEditing && <DisplayNameSheet displayName={user.displayName} onClose={() => setIsEditing(false)} />}
        </Card>
    );
}

function LoginMenu({ user }: { user: User }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    const isSmsAvailable = usePublicSettings()?.isSmsAvailable ?? true;

    function describeStatus(login: string | null, isVerified: boolean): string | undefined {
        return login ? t(isVerified ? 'profile.verified' : 'profile.unverified') : undefined;
    }

    return (
        <MenuCard title={t('profile.logins')}>
            {(isSmsAvailable || user.phone !== null) && (
                <MenuRow
                    icon="call-outline"
                    title={user.phone ? formatPhoneNumber(user.phone) : t('login.phone.add')}
                    subtitle={
                        isSmsAvailable ? describeStatus(user.phone, user.isPhoneVerified) : t('profile.smsUnavailable')
                    }
                    onPress={isSmsAvailable ? () => navigate('LoginEditor', { kind: 'phone' }) : undefined}
                />
            )}
            <MenuRow
                icon="mail-outline"
                title={user.email ?? t('login.email.add')}
                subtitle={describeStatus(user.email, user.isEmailVerified)}
                onPress={() => navigate('LoginEditor', { kind: 'email' })}
            />
        </MenuCard>
    );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
    const { t } = useTranslation('account');
    const userQuery = useCurrentUserQuery();
    return (
        <Screen header={<ScreenHeader title={t('profile.title')} />}>
            <QueryView query={userQuery}>
                {(user) => (
                    <>
                        <NameCard user={user} />
                        <AccountNotice user={user} />
                        <LoginMenu user={user} />
                        <MenuCard title={t('profile.security')}>
                            <MenuRow
                                icon="key-outline"
                                title={t('password.title')}
                                onPress={() => navigation.navigate('ChangePassword')}
                            />
                            <MenuRow
                                icon="phone-portrait-outline"
                                title={t('devices.title')}
                                onPress={() => navigation.navigate('Devices')}
                            />
                        </MenuCard>
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
