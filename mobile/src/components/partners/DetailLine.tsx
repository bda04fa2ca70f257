import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, type IconName } from '../ui';

export function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
    return (
        <Row align="flex-start">
            <View style={styles.icon}>
                <Icon name={icon} size={16} color="muted" />
            </View>
            <Text variant="small" color="secondary" flex>
                {text}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });
