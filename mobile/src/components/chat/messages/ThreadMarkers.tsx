import { formatDate, getVietnamDate, radii, spacing } from '@kho-zin/contract';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../hooks/useTheme';
import { Row, Skeleton, SkeletonGroup, Stack, Text } from '../../ui';

export function DaySeparator({ createdAt }: { createdAt: string }): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const now = useNow();
    const dayNames = {
        [getVietnamDate(now)]: t('thread.today'),
        [getVietnamDate(now - millisecondsInDay)]: t('thread.yesterday')
    };
    return (
        <View style={styles.day}>
            <Text variant="caption" weight="semibold" color="secondary">
                {dayNames[getVietnamDate(createdAt)] ?? formatDate(createdAt)}
            </Text>
        </View>
    );
}

export function UnreadDivider(): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    return (
        <Row>
            <View style={styles.line} />
            <Text variant="caption" weight="bold" color="brand">
                {t('thread.unread')}
            </Text>
            <View style={styles.line} />
        </Row>
    );
}

export function ThreadSkeleton(): ReactNode {
    return (
        <Stack flex justify="flex-end">
            <SkeletonGroup gap="md" padding="lg">
                <Row justify="flex-end">
                    <Skeleton width="66%" height={160} radius="card" />
                </Row>
                <Skeleton width="74%" height={96} radius="card" />
                <Row justify="flex-end">
                    <Skeleton width="56%" height={54} radius="card" />
                </Row>
            </SkeletonGroup>
        </Stack>
    );
}

const useStyles = createStyles(({ colors }) => ({
    day: {
        alignSelf: 'center',
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.skeleton
    },
    line: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.brandText }
}));
