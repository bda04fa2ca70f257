import { spacing, type ModelLine } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, Stack, Text } from '../ui';
import { BikeImage } from './BikeImage';

/** Fills the width that its parent gives it, and opens the line's model codes. */
export function ModelLineTile({ line }: { line: ModelLine }): ReactNode {
    const navigation = useAppNavigation();
    return (
        <Card padding="none" onPress={() => navigation.navigate('ModelCodes', { modelLine: line.name })}>
            <Stack align="center" style={styles.content}>
                <BikeImage modelLine={line.name} bodyStyle={line.bodyStyle} imageUrl={line.imageUrl} width="80%" />
                <Text variant="label" align="center" numberOfLines={1}>
                    {line.name}
                </Text>
            </Stack>
        </Card>
    );
}

const styles = StyleSheet.create({ content: { paddingVertical: 6, paddingHorizontal: spacing.xs } });
