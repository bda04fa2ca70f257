import { formatNumber, MIN_TOUCH_TARGET, radii } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { fonts, MAX_FONT_SCALE } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import { BareInput } from './BareInput';
import { IconButton } from './IconButton';

const DIGIT_WIDTH = 11;
const MIN_DIGIT_COUNT = 3;

interface QuantityStepperProps {
    value: number;
    /** Called on each keystroke too, because pressing a button elsewhere does not blur the input. */
    onChange: (quantity: number) => void;
    min?: number;
    max: number;
    /** At `min`, turns the minus button into a remove button. */
    onRemove?: () => void;
    /** Added to the accessible names, to tell several steppers apart. */
    itemName?: string;
    /** `large` matches the height of a large button. */
    size?: 'medium' | 'large';
}

export function QuantityStepper({
    value,
    onChange,
    min = 1,
    max,
    onRemove,
    itemName,
    size = 'medium'
}: QuantityStepperProps): ReactNode {
    const { t } = useTranslation('ui');
    const styles = useStyles();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    // Holds typed text that is not a quantity yet: empty, or below `min`.
    const [draft, setDraft] = useState<string | null>(null);
    const text = draft ?? String(value);
    const getLabel = (action: string): string => (itemName ? `${action}: ${itemName}` : action);

    function commitQuantity(quantity: number): void {
        setDraft(null);
        if (quantity > max) showToast({ message: t('quantity.maximum', { max: formatNumber(max) }) });
        const allowedQuantity = Math.max(min, Math.min(quantity, max));
        if (allowedQuantity !== value) onChange(allowedQuantity);
    }

    function handleChangeText(typedText: string): void {
        if (!/^\d*$/.test(typedText)) return;
        if (typedText === '' || Number(typedText) < min) setDraft(typedText);
        else commitQuantity(Number(typedText));
    }

    return (
        <View style={[styles.stepper, styles[size]]}>
            {onRemove && value <= min ? (
                <IconButton icon="trash-outline" label={getLabel(t('quantity.remove'))} size={30} onPress={onRemove} />
            ) : (
                <IconButton
                    icon="remove"
                    label={getLabel(t('quantity.decrease'))}
                    size={30}
                    isDisabled={value <= min}
                    onPress={() => commitQuantity(value - 1)}
                />
            )}
            <BareInput
                aria-label={getLabel(t('quantity.label'))}
                inputMode="numeric"
                selectTextOnFocus
                value={text}
                onChangeText={handleChangeText}
                onBlur={() => setDraft(null)}
                style={[styles.input, { width: Math.max(text.length, MIN_DIGIT_COUNT) * DIGIT_WIDTH * fontScale }]}
            />
            <IconButton
                icon="add"
                label={getLabel(t('quantity.increase'))}
                color={value < max ? 'brand' : undefined}
                size={30}
                isDisabled={value >= max}
                onPress={() => commitQuantity(value + 1)}
            />
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    medium: { borderRadius: radii.field },
    large: { minHeight: 52, borderRadius: radii.card },
    input: { minHeight: MIN_TOUCH_TARGET, fontFamily: fonts.bold, fontSize: 16, textAlign: 'center' }
}));
