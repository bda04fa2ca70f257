import { palette, radii, type ServiceVoucher } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { createStyles } from '../../hooks/useTheme';
import { Text } from '../ui';

/** The white margin that a scanner needs, as a fraction of the code's size. */
const QUIET_ZONE_RATIO = 0.11;

export function VoucherCode({
    voucher: { code, status },
    variant
}: {
    voucher: ServiceVoucher;
    variant: 'display' | 'headline';
}): ReactNode {
    const styles = useStyles();
    return (
        <Text
            variant={variant}
            color={status === 'issued' ? 'primary' : 'muted'}
            style={[styles.code, status === 'void' && styles.voidCode]}
        >
            {code}
        </Text>
    );
}

/** Dark on white in both color schemes. Renders nothing for a voucher that is used or void. */
export function VoucherQrCode({
    voucher: { code, qrPayload },
    size
}: {
    voucher: ServiceVoucher;
    size: number;
}): ReactNode {
    const { t } = useTranslation('partners');
    const styles = useStyles();
    if (!qrPayload) return null;
    return (
        <View
            accessible
            role="img"
            aria-label={t('ticket.qrCode', { code })}
            style={[styles.frame, { padding: Math.round(size * QUIET_ZONE_RATIO) }]}
        >
            <QRCode value={qrPayload} size={size} color={palette.ink} backgroundColor={palette.white} />
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    code: { letterSpacing: 1 },
    voidCode: { textDecorationLine: 'line-through' },
    frame: { borderRadius: radii.field, borderWidth: 1, borderColor: colors.goldBorder, backgroundColor: palette.white }
}));
