import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface CopyButtonProps {
    text: string;
    /** What is copied, for the accessible name, such as "account number". */
    name: string;
    /** `icon` sits inline after the text. */
    variant?: 'button' | 'icon';
}

export function CopyButton({ text, name, variant = 'button' }: CopyButtonProps): ReactNode {
    const { t } = useTranslation('ui');
    const copyText = useCopyText();
    const label = t('copy.label', { name });
    const handlePress = (): void => void copyText(text);
    return variant === 'icon' ? (
        <IconButton
            icon="copy-outline"
            label={label}
            color="brand"
            size={26}
            onPress={handlePress}
            style={styles.inline}
        />
    ) : (
        <Button
            label={t('copy.action')}
            aria-label={label}
            icon="copy-outline"
            variant="tonal"
            size="small"
            onPress={handlePress}
        />
    );
}

const styles = StyleSheet.create({ inline: { marginVertical: -12, marginHorizontal: -14 } });
