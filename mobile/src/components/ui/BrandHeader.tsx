import { gradients, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Gradient } from './Gradient';
import type { IconName } from './Icon';
import { Row, Stack } from './Layout';
import { LightStatusBar } from './LightStatusBar';
import { Logo } from './Logo';
import { Text } from './Text';

/** Aligns the header's buttons with those of the white headers. */
const TITLE_ROW_MARGIN = 6;

interface BrandHeaderProps {
    title: string;
    /** The line above the title. */
    caption?: string;
    /** Marks dealer or partner mode: replaces the logo's nut and turns the caption gold. */
    icon?: IconName;
    right?: ReactNode;
    children?: ReactNode;
}

export function BrandHeader({ title, caption, icon, right, children }: BrandHeaderProps): ReactNode {
    const insets = useSafeAreaInsets();
    const isNarrowWindow = useIsNarrowWindow();
    return (
        <Gradient colors={gradients.brand} style={[styles.header, { paddingTop: insets.top + TITLE_ROW_MARGIN }]}>
            <LightStatusBar />
            <Row style={styles.titleRow}>
                {!isNarrowWindow && <Logo icon={icon} />}
                <Stack flex>
                    {caption ? (
                        <Text
                            variant="caption"
                            weight={icon ? 'semibold' : 'regular'}
                            color={icon ? 'goldOnBrand' : 'onBrandMuted'}
                            numberOfLines={1}
                        >
                            {caption}
                        </Text>
                    ) : null}
                    <Text role="heading" variant={icon ? 'title' : 'heading'} color="onBrand" numberOfLines={1}>
                        {title}
                    </Text>
                </Stack>
                <Row gap="xs">{right}</Row>
            </Row>
            {children}
        </Gradient>
    );
}

const styles = StyleSheet.create({
    header: {
        gap: spacing.md,
        padding: spacing.lg,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card
    },
    titleRow: { gap: 10 }
});
