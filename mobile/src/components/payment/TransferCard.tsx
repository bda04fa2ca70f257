import { formatMoney, palette, radii, spacing, type BankAccount, type Order } from '@kho-zin/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { useShareFile } from '../../hooks/useShareFile';
import { createStyles } from '../../hooks/useTheme';
import { Button, Card, CopyButton, Divider, Row, Stack, Text, ValueBlock } from '../ui';
import { Countdown } from './Countdown';

const QR_SIZE = 174;
/** Inside the drawing, so that the shared image has the blank margin that scanners need. */
const QR_QUIET_ZONE = 16;

function CopyableValue({
    label,
    value,
    copiedText = value
}: {
    label: string;
    value: string;
    copiedText?: string;
}): ReactNode {
    return (
        <>
            <Divider />
            <ValueBlock
                label={label}
                value={value}
                right={<CopyButton text={copiedText} name={label.toLowerCase()} />}
            />
        </>
    );
}

interface TransferCardProps {
    order: Order;
    vietqr: string;
    bankAccount: BankAccount;
    deadline: number | null;
}

export function TransferCard({ order, vietqr, bankAccount, deadline }: TransferCardProps): ReactNode {
    const { t } = useTranslation('orders');
    const styles = useStyles();
    const qrRef = useRef<Svg>(null);
    const { isSharing, shareBase64 } = useShareFile();

    function shareQrImage(): void {
        qrRef.current?.toDataURL((base64) => shareBase64(`vietqr-${order.code}.png`, base64, 'image/png'));
    }

    return (
        <Card style={styles.card}>
            <Row wrap gap="md" justify="center" align="stretch">
                <View accessible role="img" aria-label={t('payment.qrCode')} style={styles.qrFrame}>
                    <QRCode
                        value={vietqr}
                        size={QR_SIZE}
                        quietZone={QR_QUIET_ZONE}
                        color={palette.navy}
                        backgroundColor={palette.white}
                        getRef={(svg: Svg | null) => void (qrRef.current = svg)}
                    />
                </View>
                <Stack gap="sm" justify="space-between" style={styles.qrActions}>
                    <Text variant="label">{t('payment.scanHint')}</Text>
                    {deadline !== null && <Countdown deadline={deadline} />}
                    <Button
                        label={t('payment.saveQr')}
                        icon="download-outline"
                        variant="outline"
                        size="medium"
                        isBusy={isSharing}
                        onPress={shareQrImage}
                    />
                </Stack>
            </Row>
            <Stack style={styles.details}>
                <Row wrap gap="md" align="flex-start" style={styles.account}>
                    <View style={styles.accountHolder}>
                        <ValueBlock label={t('payment.accountHolder')} value={bankAccount.accountHolder} />
                    </View>
                    <ValueBlock label={t('payment.bank')} value={bankAccount.bankName} />
                </Row>
                <CopyableValue label={t('payment.accountNumber')} value={bankAccount.accountNumber} />
                <CopyableValue
                    label={t('payment.amount')}
                    value={formatMoney(order.due)}
                    copiedText={String(order.due)}
                />
                <CopyableValue label={t('payment.reference')} value={order.code} />
            </Stack>
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    card: { borderRadius: radii.leadCard },
    qrFrame: {
        alignSelf: 'flex-start',
        overflow: 'hidden',
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.border
    },
    qrActions: { flexGrow: 1, flexBasis: 132 },
    details: { gap: spacing.xs, marginBottom: -spacing.sm },
    account: { rowGap: spacing.xs, marginBottom: spacing.xs },
    accountHolder: { minWidth: QR_SIZE + 2, maxWidth: '100%' }
}));
