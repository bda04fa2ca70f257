import { MIN_TOUCH_TARGET, spacing } from '@kho-zin/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface HeaderProps {
    title?: string;
    subtitle?: string;
    right?: ReactNode;
    /** Rendered under the title row, such as a search field or tabs. */
    children?: ReactNode;
}

function HeaderSurface({ titleRow, children }: { titleRow: ReactNode; children: ReactNode }): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.surface, { paddingTop: useSafeAreaInsets().top }]}>
            <Row gap="none" style={styles.titleRow}>
                {titleRow}
            </Row>
            {children ? <View style={styles.accessory}>{children}</View> : null}
        </View>
    );
}

interface ScreenHeaderProps extends HeaderProps {
    /** Replaces the centred title and takes the free width. */
    middle?: ReactNode;
    leading?: 'back' | 'close' | 'none';
    /** Defaults to going back. */
    onBack?: () => void;
}

export function ScreenHeader({
    title,
    subtitle,
    middle,
    right,
    leading = 'back',
    onBack,
    children
}: ScreenHeaderProps): ReactNode {
    const { t } = useTranslation('ui');
    const styles = useStyles();
    const navigation = useNavigation();
    const [rightWidth, setRightWidth] = useState(MIN_TOUCH_TARGET);
    const titleRow = (
        <>
            <View style={styles.side}>
                {leading !== 'none' && (
                    <IconButton
                        icon={leading === 'back' ? 'arrow-back' : 'close'}
                        label={t(leading)}
                        color="brand"
                        onPress={onBack ?? navigation.goBack}
                    />
                )}
            </View>
            {middle ? (
                <View style={styles.middle}>{middle}</View>
            ) : (
                <>
                    {/* Mirrors the right slot to centre the title, and shrinks first when the title is long. */}
                    <View style={[styles.spacer, { width: rightWidth - MIN_TOUCH_TARGET }]} />
                    <View style={styles.title}>
                        <Text role="heading" variant="title" align="center" numberOfLines={1}>
                            {title}
                        </Text>
                        {subtitle ? (
                            <Text variant="caption" color="muted" align="center" numberOfLines={1}>
                                {subtitle}
                            </Text>
                        ) : null}
                    </View>
                </>
            )}
            <Row
                gap="none"
                justify="flex-end"
                style={middle ? undefined : styles.side}
                onLayout={(event) => setRightWidth(Math.max(event.nativeEvent.layout.width, MIN_TOUCH_TARGET))}
            >
                {right}
            </Row>
        </>
    );
    return <HeaderSurface titleRow={titleRow}>{children}</HeaderSurface>;
}

export function TabHeader({ title, subtitle, right, children }: HeaderProps): ReactNode {
    const styles = useStyles();
    const titleRow = (
        <>
            <Stack flex style={styles.tabTitle}>
                <Text role="heading" variant="headline" numberOfLines={1}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="muted" numberOfLines={1}>
                        {subtitle}
                    </Text>
                ) : null}
            </Stack>
            {right}
        </>
    );
    return <HeaderSurface titleRow={titleRow}>{children}</HeaderSurface>;
}

const useStyles = createStyles(({ colors }) => ({
    surface: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
    titleRow: { minHeight: 56, paddingHorizontal: spacing.sm, paddingVertical: 6 },
    side: { minWidth: MIN_TOUCH_TARGET },
    middle: { flex: 1, marginRight: spacing.sm },
    spacer: { flexShrink: 1000 },
    title: { flexGrow: 1, flexShrink: 1 },
    tabTitle: { paddingHorizontal: spacing.sm },
    accessory: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md }
}));
