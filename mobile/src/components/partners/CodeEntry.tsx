import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { fonts } from '../../constants/theme';
import type { VoucherRedemption } from '../../hooks/partners/useVoucherRedemption';
import { Input } from '../form';
import { Button, Row } from '../ui';

const MAX_CODE_TEXT_LENGTH = 20;

interface CodeEntryProps {
    redemption: VoucherRedemption;
    inputRef: Ref<TextInput>;
    onOpenScanner: () => void;
}

export function CodeEntry({
    redemption: { step, codeText, changeCodeText },
    inputRef,
    onOpenScanner
}: CodeEntryProps): ReactNode {
    const { t } = useTranslation('partners');
    const [isFocused, setIsFocused] = useState(false);
    const isIncomplete = step.name === 'idle' && codeText !== '' && !isFocused;
    const isConfirming = step.name === 'valid' && step.isConfirming;
    return (
        <Row align="flex-start">
            <Input
                flex
                ref={inputRef}
                label={t('redeem.code')}
                placeholder={t('redeem.codePlaceholder')}
                value={codeText}
                onChangeText={changeCodeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                error={isIncomplete ? t('redeem.codeFormat') : undefined}
                isDisabled={isConfirming}
                inputMode="numeric"
                autoComplete="off"
                autoCorrect={false}
                maxLength={MAX_CODE_TEXT_LENGTH}
                style={codeText !== '' && styles.code}
            />
            <Button
                variant="tonal"
                icon="scan-outline"
                label={t('redeem.scan')}
                isDisabled={isConfirming}
                onPress={onOpenScanner}
                style={styles.scanButton}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: fonts.bold, fontSize: 16, letterSpacing: 1 },
    scanButton: { minHeight: 56 }
});
