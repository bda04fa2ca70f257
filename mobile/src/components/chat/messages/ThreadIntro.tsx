import type { Conversation } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Stack, Text, VerifiedName } from '../../ui';

/** Stands above a buyer's first message, and fills a thread that has none yet. */
export function ThreadIntro({ conversation: { side, store, lastSeq } }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation('chat');
    if (side === 'staff') return null;
    return (
        <Stack align="center" gap="xs" padding="xl">
            <Avatar name={store.name} imageUrl={store.logoUrl} size={64} />
            <VerifiedName name={store.name} isVerified={store.verified} variant="heading" />
            {store.openingHours ? (
                <Text variant="caption" color="muted" align="center">
                    {t('thread.openingHours', { hours: store.openingHours })}
                </Text>
            ) : null}
            {lastSeq === 0 && (
                <Stack padding="sm">
                    <Text color="secondary" align="center">
                        {t('thread.intro')}
                    </Text>
                </Stack>
            )}
        </Stack>
    );
}
