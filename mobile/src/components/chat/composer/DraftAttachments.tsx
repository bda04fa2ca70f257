import { formatMoney, radii, spacing, type ChatCard } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateDraft, useDraft } from '../../../stores/chatDraftStore';
import { ProductLine } from '../../product';
import { Card, ChipRow, IconButton } from '../../ui';

function describeCard(card: ChatCard, t: TFunction<'chat'>): { name: string; caption: string } {
    switch (card.type) {
        case 'product':
            return { name: card.name, caption: card.partNo };
        case 'diagram':
            return { name: card.partName, caption: `${card.partNo} · ${card.modelName}` };
        case 'order':
            return { name: t('card.order', { code: card.code }), caption: formatMoney(card.total) };
    }
}

/** The card and photos that the next message will carry. */
export function DraftAttachments({ conversationId }: { conversationId: string }): ReactNode {
    const { t } = useTranslation('chat');
    const { card, photos } = useDraft(conversationId);
    return (
        <>
            {card && (
                <Card variant="inset" padding="sm" testID="draft-card">
                    <ProductLine
                        imageUrl={card.imageUrl}
                        {...describeCard(card, t)}
                        right={
                            <IconButton
                                icon="close"
                                label={t('composer.removeCard')}
                                color="secondary"
                                size={32}
                                onPress={() => updateDraft(conversationId, { card: null })}
                            />
                        }
                    />
                </Card>
            )}
            {photos.length > 0 && (
                <ChipRow>
                    {photos.map((photo, index) => (
                        <View key={index} style={styles.photoFrame}>
                            <Image
                                source={{ uri: photo.uri }}
                                accessibilityLabel={t('photo.label', { position: index + 1 })}
                                cachePolicy="none"
                                style={styles.photo}
                            />
                            <IconButton
                                icon="close"
                                label={t('photo.remove', { position: index + 1 })}
                                variant="filled"
                                tone="neutral"
                                size={22}
                                onPress={() =>
                                    updateDraft(conversationId, { photos: photos.filter((other) => other !== photo) })
                                }
                                style={styles.removePhoto}
                            />
                        </View>
                    ))}
                </ChipRow>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    photoFrame: {
        paddingTop: spacing.sm,
        paddingRight: spacing.sm,
        paddingBottom: spacing.xs,
        marginRight: -spacing.sm
    },
    photo: { width: 72, height: 72, borderRadius: radii.field },
    removePhoto: { position: 'absolute', top: 0, right: 0 }
});
