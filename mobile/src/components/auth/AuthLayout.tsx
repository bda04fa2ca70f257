import { gradients, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { closeSignInFlow } from '../../navigation/signInFlow';
import { Button, Gradient, IconButton, LightStatusBar, Row, Stack, Text, type ButtonProps } from '../ui';
import { AccountBenefits, BrandLockup } from './AuthBranding';

/** Space kept between the caret and the keyboard, for the field's error and the pinned button. */
const FOCUSED_FIELD_CLEARANCE = 124;
const MAX_CONTENT_WIDTH = 480;

interface AuthLayoutProps {
    title: string;
    subtitle: string;
    submitButton: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
    /** Shown under the submit button. */
    footer?: ReactNode;
    showsBenefits?: boolean;
    onBack?: () => void;
    children: ReactNode;
}

function AuthToolbar({ onBack }: Pick<AuthLayoutProps, 'onBack'>): ReactNode {
    const { t } = useTranslation('auth');
    const insets = useSafeAreaInsets();
    return (
        <Row padding="sm" justify={onBack ? 'space-between' : 'flex-end'} style={{ marginTop: insets.top }}>
            {onBack && <IconButton icon="arrow-back" variant="onBrand" label={t('back')} onPress={onBack} />}
            <IconButton icon="close" variant="onBrand" label={t('close')} onPress={() => closeSignInFlow()} />
        </Row>
    );
}

/** The frame of the sign-in screens. While the keyboard is open, the submit button is pinned above it. */
export function AuthLayout(props: AuthLayoutProps): ReactNode {
    const { title, subtitle, submitButton, footer, showsBenefits, onBack, children } = props;
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

    return (
        <Gradient colors={gradients.brand} style={styles.screen}>
            <LightStatusBar />
            <AuthToolbar onBack={onBack} />
            <KeyboardAwareScrollView
                bottomOffset={FOCUSED_FIELD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + insets.bottom }]}
            >
                <BrandLockup />
                <View style={styles.card}>
                    <Gradient colors={gradients.gold} style={styles.cardEdge} />
                    <Stack gap="md" style={styles.cardBody}>
                        <Stack gap="xs" style={styles.heading}>
                            <Text role="heading" variant="headline">
                                {title}
                            </Text>
                            <Text color="muted">{subtitle}</Text>
                        </Stack>
                        {children}
                        {!isKeyboardVisible && <Button {...submitButton} />}
                        {footer}
                    </Stack>
                </View>
                {showsBenefits && <AccountBenefits />}
            </KeyboardAwareScrollView>
            {isKeyboardVisible && (
                <KeyboardStickyView style={styles.keyboardFooter}>
                    <Button {...submitButton} />
                </KeyboardStickyView>
            )}
        </Gradient>
    );
}

const useStyles = createStyles(({ colors }) => ({
    screen: { flex: 1 },
    content: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        gap: spacing.xl,
        paddingHorizontal: spacing.lg
    },
    card: {
        overflow: 'hidden',
        borderRadius: radii.leadCard,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating
    },
    cardEdge: { height: 5 },
    cardBody: { padding: 20 },
    heading: { marginBottom: spacing.xs },
    keyboardFooter: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg, backgroundColor: colors.surface }
}));
