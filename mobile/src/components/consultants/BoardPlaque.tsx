import { gradients, palette, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shadows } from '../../constants/theme';
import { Gradient, Icon, Row, Stack, Text } from '../ui';
import { LaurelWreath } from './LaurelWreath';

const FRAME_WIDTH = 5;
const INLAY_MARGIN = 6;

/** Gold letters on red lacquer in a gilt frame, like a traditional board of honor. */
export function BoardPlaque(): ReactNode {
    const { t } = useTranslation('partners');
    return (
        <Gradient colors={gradients.gold} style={styles.frame}>
            <Gradient colors={gradients.brand} style={styles.panel}>
                <Stack gap="xs" padding="lg" align="center" style={styles.inlay}>
                    <Row gap="md" style={styles.emblem}>
                        <View style={styles.rule} />
                        <LaurelWreath size={80}>
                            <Icon name="star" size={28} color="goldOnBrand" />
                        </LaurelWreath>
                        <View style={styles.rule} />
                    </Row>
                    <Text variant="display" color="goldOnBrand" align="center" style={styles.title}>
                        {t('board.plaque')}
                    </Text>
                    <Text variant="subheading" color="onBrand" align="center">
                        {t('board.plaqueCaption')}
                    </Text>
                    <Text variant="small" color="onBrandMuted" align="center">
                        {t('board.plaqueMessage')}
                    </Text>
                </Stack>
            </Gradient>
        </Gradient>
    );
}

const styles = StyleSheet.create({
    frame: { padding: FRAME_WIDTH, borderRadius: radii.leadCard, boxShadow: shadows.floating },
    panel: { padding: INLAY_MARGIN, borderRadius: radii.leadCard - FRAME_WIDTH },
    inlay: { borderWidth: 1, borderColor: palette.gold, borderRadius: radii.leadCard - FRAME_WIDTH - INLAY_MARGIN },
    emblem: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
    rule: { flex: 1, height: 1, backgroundColor: palette.gold },
    title: { letterSpacing: 3, textTransform: 'uppercase' }
});
