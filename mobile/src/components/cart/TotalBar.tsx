import { formatMoney } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack, Text, type ButtonProps } from '../ui';

/** An amount beside the screen's main button. The button wraps under an amount that leaves it no room. */
export function TotalBar({ label, amount, button }: { label: string; amount: number; button: ButtonProps }): ReactNode {
    return (
        <Row wrap>
            <Stack testID="total-bar" style={styles.column}>
                <Text variant="caption" color="muted">
                    {label}
                </Text>
                <Text variant="title" color="brand" style={styles.amount}>
                    {formatMoney(amount)}
                </Text>
            </Stack>
            <Button {...button} style={styles.button} />
        </Row>
    );
}

const styles = StyleSheet.create({
    column: { flexGrow: 1 },
    button: { flexGrow: 1, minWidth: 124 },
    amount: { fontSize: 22, lineHeight: 28 }
});
