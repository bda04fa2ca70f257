import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { typography } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text, type TextProps } from './Text';

interface VerifiedNameProps extends Pick<TextProps, 'variant' | 'color' | 'numberOfLines' | 'role'> {
    name: string;
    isVerified?: boolean;
}

export function VerifiedName({
    name,
    isVerified = true,
    variant = 'subheading',
    ...textProps
}: VerifiedNameProps): ReactNode {
    const { t } = useTranslation('ui');
    return (
        <Row gap="xs" style={styles.shrink}>
            <Text variant={variant} numberOfLines={1} style={styles.shrink} {...textProps}>
                {name}
            </Text>
            {isVerified && (
                <View accessible role="img" aria-label={t('verified')}>
                    <Icon
                        name="verified"
                        size={typography[variant].fontSize + 1}
                        color={textProps.color === 'onBrand' ? 'onBrand' : 'verified'}
                    />
                </View>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
