import { spacing } from '@kho-zin/contract';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createStyles } from '../../hooks/useTheme';
import { getSpace, type Space } from './Layout';

/** Space kept under the caret of a focused field, for the rest of its box and its error. */
const FOCUSED_FIELD_CLEARANCE = 48;

interface ScreenProps {
    /** A header component, which covers the status bar. Without one, the content starts below the status bar. */
    header?: ReactNode;
    /** Pinned to the bottom, above the keyboard. */
    footer?: ReactNode;
    /** Pass false when the content is a list or fills the screen; `padding`, `gap` and `onRefresh` then do not apply. */
    isScrollable?: boolean;
    padding?: Space;
    gap?: Space;
    onRefresh?: () => Promise<unknown>;
    children: ReactNode;
}

/** A tab bar already covers the home indicator, so a tab's screen has no bottom inset. */
function useBottomEdge(): { bottomInset: number; tabBarHeight: number } {
    const tabBarHeight = useContext(BottomTabBarHeightContext);
    const insets = useSafeAreaInsets();
    return { bottomInset: tabBarHeight === undefined ? insets.bottom : 0, tabBarHeight: tabBarHeight ?? 0 };
}

function Footer({ children }: { children: ReactNode }): ReactNode {
    const styles = useStyles();
    const { bottomInset } = useBottomEdge();
    return <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{children}</View>;
}

function ScrollableBody({ footer, padding = 'lg', gap = 'md', onRefresh, children }: ScreenProps): ReactNode {
    const styles = useStyles();
    const { bottomInset, tabBarHeight } = useBottomEdge();
    const [footerHeight, setFooterHeight] = useState(0);
    const refreshControl = useRefreshControl(onRefresh);
    const paddingBottom = getSpace(padding) + (footer ? 0 : bottomInset);
    return (
        <>
            <KeyboardAwareScrollView
                bottomOffset={FOCUSED_FIELD_CLEARANCE + (footer ? footerHeight - bottomInset : 0)}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                refreshControl={refreshControl}
                style={styles.body}
                contentContainerStyle={[
                    styles.content,
                    { padding: getSpace(padding), paddingBottom, gap: getSpace(gap) }
                ]}
            >
                {children}
            </KeyboardAwareScrollView>
            {footer && (
                <KeyboardStickyView
                    offset={{ opened: bottomInset + tabBarHeight }}
                    onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                >
                    <Footer>{footer}</Footer>
                </KeyboardStickyView>
            )}
        </>
    );
}

function FixedBody({ footer, children }: ScreenProps): ReactNode {
    const styles = useStyles();
    const { bottomInset } = useBottomEdge();
    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.body}>
            <View style={styles.body}>{children}</View>
            {footer ? <Footer>{footer}</Footer> : <View style={{ height: bottomInset }} />}
        </KeyboardAvoidingView>
    );
}

export function Screen({ header, isScrollable = true, ...bodyProps }: ScreenProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[
                styles.screen,
                { paddingTop: header ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right }
            ]}
        >
            {header}
            {isScrollable ? <ScrollableBody {...bodyProps} /> : <FixedBody {...bodyProps} />}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    content: { flexGrow: 1 },
    footer: {
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.lg,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: shadows.footer
    }
}));
