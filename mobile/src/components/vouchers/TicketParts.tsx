import {
    formatNumber,
    spacing,
    VOUCHER_STATUS_LABELS,
    VOUCHER_STATUS_TONES,
    type VoucherPart,
    type VoucherStatus
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { ProductLine } from '../product';
import { Chip, Row, Stack, Text } from '../ui';

const MAX_MODEL_LINES = 2;

export function VoucherStatusChip({ status }: { status: VoucherStatus }): ReactNode {
    return <Chip label={VOUCHER_STATUS_LABELS[status][useLanguage()]} tone={VOUCHER_STATUS_TONES[status]} />;
}

export function TicketHeading({ part, chip }: { part: VoucherPart; chip: ReactNode }): ReactNode {
    const { t } = useTranslation('partners');
    const modelLines = part.modelLines.slice(0, MAX_MODEL_LINES).join(', ');
    return (
        <Stack gap="sm">
            <Row>
                <Text variant="heading" flex>
                    {t('ticket.title')}
                </Text>
                {chip}
            </Row>
            <ProductLine
                imageUrl={part.imageUrl}
                imageSize={56}
                name={`${part.name} ×\u00a0${formatNumber(part.qty)}`}
                caption={[part.partNo, modelLines].filter(Boolean).join(' · ')}
            />
        </Stack>
    );
}

/** A dashed line across a card with the default padding. It is SVG, because iOS cannot dash a single border. */
export function Perforation({ isGold = true }: { isGold?: boolean }): ReactNode {
    const { colors } = useTheme();
    return (
        <View aria-hidden style={styles.perforation}>
            <Svg width="100%" height={1}>
                <Line
                    x2="100%"
                    y1={0.5}
                    y2={0.5}
                    stroke={isGold ? colors.goldBorder : colors.control}
                    strokeDasharray="4 3"
                />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({ perforation: { marginHorizontal: -spacing.lg } });
