import { palette, spacing, type DiagramGroup } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServerImage } from '../../hooks/useServerImage';
import { Card, Divider, Stack, Text } from '../ui';

/** Opens the group's diagram, on the part that the search matched. */
export function GroupTile({ group }: { group: DiagramGroup }): ReactNode {
    const { t } = useTranslation('diagrams');
    const navigation = useAppNavigation();
    const imageProps = useServerImage(group.imageUrl, 'thumbnail');
    const { matchedPart } = group;
    return (
        <Card
            padding="none"
            gap="none"
            style={styles.fill}
            onPress={() => navigation.push('Diagram', { diagramId: group.id, calloutNo: matchedPart?.no })}
        >
            <View style={styles.drawing}>
                {imageProps && <Image {...imageProps} contentFit="contain" style={styles.fill} />}
            </View>
            <Divider />
            <Stack style={styles.caption}>
                <Text variant="subheading" numberOfLines={2}>
                    {group.group}
                </Text>
                <Text variant="caption" color="muted">
                    {group.groupCode} · {t('partCount', { count: group.partCount })}
                </Text>
                {matchedPart && (
                    <Text variant="caption" weight="semibold" color="brand" numberOfLines={2}>
                        {t('viewer.callout', matchedPart)}
                    </Text>
                )}
            </Stack>
        </Card>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    drawing: { aspectRatio: 16 / 11, padding: spacing.xs, backgroundColor: palette.white },
    caption: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md }
});
