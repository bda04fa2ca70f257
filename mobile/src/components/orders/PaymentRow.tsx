import {
    buildThumbnailUrl,
    formatDateTime,
    formatMoney,
    MIN_TOUCH_TARGET,
    PROOF_KIND_LABELS,
    PROOF_STATUS_LABELS,
    PROOF_STATUS_TONES,
    radii,
    type PaymentProof,
    type ProofKind
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useProtectedImage } from '../../hooks/useProtectedImage';
import { createStyles } from '../../hooks/useTheme';
import { ProtectedImage } from '../layout/ProtectedImage';
import { Chip, IconCircle, ImageViewer, Row, Stack, Text, Touchable, type IconName } from '../ui';

const KIND_ICONS: Record<ProofKind, IconName> = {
    transfer: 'swap-horizontal',
    cash: 'cash-outline',
    points: 'sparkles'
};

/** Shows the thumbnail until the full-size photo has arrived. */
function ProofViewer({ imageUrl, onClose }: { imageUrl: string; onClose: () => void }): ReactNode {
    const thumbnail = useProtectedImage(buildThumbnailUrl(imageUrl));
    const original = useProtectedImage(imageUrl);
    return <ImageViewer sources={[{ uri: original.data ?? thumbnail.data }]} openIndex={0} onClose={onClose} />;
}

function ProofThumbnail({ imageUrl }: { imageUrl: string }): ReactNode {
    const { t } = useTranslation('orders');
    const styles = useStyles();
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    return (
        <>
            <Touchable aria-label={t('payments.openPhoto')} onPress={() => setIsViewerOpen(true)}>
                <ProtectedImage
                    url={buildThumbnailUrl(imageUrl)}
                    label={t('payments.photo')}
                    style={styles.thumbnail}
                />
            </Touchable>
            {isViewerOpen && <ProofViewer imageUrl={imageUrl} onClose={() => setIsViewerOpen(false)} />}
        </>
    );
}

/** `children` are the viewer's buttons for this payment. */
export function PaymentRow({ proof, children }: { proof: PaymentProof; children?: ReactNode }): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const { kind, status, amount, claimedAmount, imageUrl, rejectionReason } = proof;
    return (
        <Stack gap="xs" testID="payment-row">
            <Row gap="md">
                {imageUrl ? (
                    <ProofThumbnail imageUrl={imageUrl} />
                ) : (
                    <IconCircle
                        icon={KIND_ICONS[kind]}
                        tone={kind === 'points' ? 'gold' : 'brand'}
                        size={MIN_TOUCH_TARGET}
                    />
                )}
                <Stack flex>
                    <Row align="flex-start">
                        <Text flex variant="label">
                            {PROOF_KIND_LABELS[kind][language]}
                        </Text>
                        <Text variant="subheading">{formatMoney(amount)}</Text>
                    </Row>
                    <Row>
                        <Text flex variant="caption" color="muted">
                            {formatDateTime(proof.createdAt)}
                        </Text>
                        <Chip
                            label={PROOF_STATUS_LABELS[status][language]}
                            tone={PROOF_STATUS_TONES[status]}
                            shape="tag"
                        />
                    </Row>
                </Stack>
            </Row>
            {claimedAmount !== null && claimedAmount !== amount && (
                <Text variant="caption" color="warning">
                    {t('payments.claimed', { amount: formatMoney(claimedAmount) })}
                </Text>
            )}
            {rejectionReason ? (
                <Text variant="caption" color="danger">
                    {t('reason', { reason: rejectionReason })}
                </Text>
            ) : null}
            {children}
        </Stack>
    );
}

const useStyles = createStyles(({ colors }) => ({
    thumbnail: {
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        borderRadius: radii.tag,
        borderWidth: 1,
        borderColor: colors.border
    }
}));
