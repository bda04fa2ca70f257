import { spacing, type Conversation } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnlineStoreIds } from '../../hooks/chat/useOnlineStoreIds';
import { useTypingUserName } from '../../hooks/chat/useTyping';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { createStyles } from '../../hooks/useTheme';
import { getPeer } from '../../utils/chatPeer';
import { Avatar, Icon, IconButton, Row, Stack, Text, Touchable, VerifiedName } from '../ui';
import { ConversationSheet } from './ConversationSheet';
import { AssignmentBar } from './staff/AssignmentBar';
import { BuyerSheet } from './staff/BuyerSheet';

function StatusText({ text, isLive }: { text: string; isLive: boolean }): ReactNode {
    const styles = useStyles();
    return (
        <Row gap="xs">
            <Text
                variant="caption"
                weight="medium"
                color={isLive ? 'success' : 'muted'}
                numberOfLines={1}
                style={styles.status}
            >
                {text}
            </Text>
            <Icon name="chevron-down" size={12} color="muted" />
        </Row>
    );
}

function StoreStatus({ conversation: { id, storeId, store } }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation('chat');
    const isTyping = useTypingUserName(id) !== undefined;
    const isOnline = useOnlineStoreIds().includes(storeId);
    if (isTyping || isOnline) return <StatusText text={t(isTyping ? 'thread.typing' : 'thread.online')} isLive />;
    return <StatusText text={store.openingHours || t('thread.away')} isLive={false} />;
}

function BuyerStatus({ conversation: { id, buyer } }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation('chat');
    const name = useTypingUserName(id);
    if (name)
        return (
            <StatusText
                text={name === buyer.displayName ? t('thread.typing') : t('thread.colleagueTyping', { name })}
                isLive
            />
        );
    return (
        <StatusText
            text={buyer.tier === 'RETAIL' ? t('buyer.retail') : t('buyer.tier', { tier: buyer.tier })}
            isLive={false}
        />
    );
}

export function ThreadHeader({ conversation }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation(['chat', 'ui']);
    const styles = useStyles();
    const navigation = useAppNavigation();
    const callPhone = usePhoneCall();
    const [openSheet, setOpenSheet] = useState<'options' | 'buyer'>();
    const closeSheet = (): void => setOpenSheet(undefined);
    const isBuyer = conversation.side === 'buyer';
    const { name, imageUrl, isVerified } = getPeer(conversation);
    return (
        <View style={[styles.surface, { paddingTop: useSafeAreaInsets().top }]}>
            <Row style={styles.titleRow}>
                <IconButton
                    icon="arrow-back"
                    label={t('ui:back')}
                    variant="tonal"
                    tone="neutral"
                    color="brand"
                    size={36}
                    onPress={navigation.goBack}
                />
                <Touchable
                    aria-label={t('options.open', { name })}
                    onPress={() => setOpenSheet('options')}
                    style={styles.peer}
                >
                    <Avatar name={name} imageUrl={imageUrl} />
                    <Stack flex>
                        <VerifiedName name={name} isVerified={isVerified} variant="heading" numberOfLines={1} />
                        {isBuyer ? (
                            <StoreStatus conversation={conversation} />
                        ) : (
                            <BuyerStatus conversation={conversation} />
                        )}
                    </Stack>
                </Touchable>
                {isBuyer ? (
                    <IconButton
                        icon="call-outline"
                        label={t('thread.call')}
                        variant="tonal"
                        onPress={() => callPhone(conversation.store.phone)}
                    />
                ) : (
                    <IconButton
                        icon="person-outline"
                        label={t('buyer.title')}
                        variant="tonal"
                        onPress={() => setOpenSheet('buyer')}
                    />
                )}
            </Row>
            {!isBuyer && <AssignmentBar conversation={conversation} />}
            {openSheet === 'options' && <ConversationSheet conversation={conversation} onClose={closeSheet} />}
            {openSheet === 'buyer' && <BuyerSheet conversation={conversation} onClose={closeSheet} />}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    surface: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
    titleRow: { gap: 6, paddingLeft: spacing.md, paddingRight: 14, paddingVertical: spacing.xs },
    peer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
    status: { flexShrink: 1 }
}));
