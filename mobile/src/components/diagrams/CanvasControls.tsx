import { MIN_TOUCH_TARGET, palette } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, Touchable, type ButtonAction } from '../ui';

/** The area, from a corner, in which three buttons would overlap a callout. */
export const CONTROLS_SIZE = { width: 141, height: 54 };

export function CanvasControls({ actions, style }: { actions: Required<ButtonAction>[]; style: ViewStyle }): ReactNode {
    return (
        <View style={[styles.bar, style]}>
            {actions.map(({ icon, label, onPress }) => (
                <Touchable key={icon} aria-label={label} onPress={onPress} style={styles.target}>
                    <View style={styles.button}>
                        <Icon name={icon} size={18} color="onGold" />
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { position: 'absolute', flexDirection: 'row', margin: 4 },
    target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 5 },
    button: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 10,
        backgroundColor: palette.artBackground
    }
});
