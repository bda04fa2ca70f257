import { spacing } from '@kho-zin/contract';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type TextInput } from 'react-native';
import { fonts } from '../../constants/theme';
import { bindField, type FieldBinding, type Form } from '../../hooks/useForm';
import { BareInput, IconButton, Text, type BareInputProps } from '../ui';
import { FieldContent, FieldFrame, type FieldProps } from './FieldFrame';

export interface InputProps extends FieldProps, BareInputProps {
    /** Hides the text and adds a button that reveals it. */
    isPassword?: boolean;
    /** A unit after the value. */
    suffix?: string;
    right?: ReactNode;
}

/** A labelled text box that is not bound to a form. */
export function Input({
    label,
    error,
    hint,
    isDisabled,
    flex,
    isPassword,
    suffix,
    right,
    ref,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: InputProps): ReactNode {
    const { t } = useTranslation('ui');
    const inputRef = useRef<TextInput>(null);
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

    return (
        <FieldFrame error={error} hint={hint} isFocused={isFocused} isDisabled={isDisabled} flex={flex}>
            <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()} style={styles.target}>
                <FieldContent label={label} error={error} isFocused={isFocused}>
                    <BareInput
                        ref={inputRef}
                        aria-label={label}
                        readOnly={isDisabled}
                        {...(isPassword && {
                            secureTextEntry: !isRevealed,
                            autoCapitalize: 'none',
                            autoCorrect: false
                        })}
                        onFocus={(event) => {
                            setIsFocused(true);
                            onFocus?.(event);
                        }}
                        onBlur={(event) => {
                            setIsFocused(false);
                            onBlur?.(event);
                        }}
                        style={[
                            inputProps.multiline ? styles.multiline : styles.singleLine,
                            !inputProps.value && styles.empty,
                            style
                        ]}
                        {...inputProps}
                    />
                </FieldContent>
            </Pressable>
            {suffix ? (
                <Text weight="medium" color="muted" style={styles.suffix}>
                    {suffix}
                </Text>
            ) : null}
            {isPassword && (
                <IconButton
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
                    color="muted"
                    size={34}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            )}
            {right}
        </FieldFrame>
    );
}

type BoundInputProps = Pick<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'error'>;

/** Returns the props that connect an `Input` to the form value at `path`, for a path that is built at run time. */
export function bindInput<Values>(form: Form<Values>, path: string): BoundInputProps {
    const { value, error, onChange, onBlur } = bindField<Values, string | null>(form, path);
    return { value: value ?? '', error, onChangeText: onChange, onBlur };
}

type TextFieldProps<Values> = FieldBinding<Values, string | null> & Omit<InputProps, keyof BoundInputProps>;

export function TextField<Values>({ form, name, ...inputProps }: TextFieldProps<Values>): ReactNode {
    return <Input {...bindInput(form, name)} {...inputProps} />;
}

const styles = StyleSheet.create({
    target: { flex: 1 },
    singleLine: { minHeight: 24, fontFamily: fonts.semibold },
    multiline: { minHeight: 72, maxHeight: 176, lineHeight: 22, textAlignVertical: 'top' },
    empty: { fontFamily: fonts.regular },
    suffix: { alignSelf: 'flex-end', marginRight: spacing.md, marginBottom: 7 }
});
