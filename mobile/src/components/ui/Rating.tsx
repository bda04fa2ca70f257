import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** Uses the decimal comma in both languages, because the app groups digits with dots. */
export function formatRating(rating: number): string {
    return rating.toFixed(1).replace('.', ',');
}

function getStarIcon(rating: number, starValue: number): IconName {
    const roundedRating = Math.round(rating * 2) / 2;
    if (roundedRating >= starValue) return 'star';
    return roundedRating > starValue - 1 ? 'star-half' : 'star-outline';
}

export function RatingStars({ rating, size = 14 }: { rating: number; size?: number }): ReactNode {
    const { t } = useTranslation('ui');
    return (
        <Row
            accessible
            role="img"
            aria-label={t('rating.summary', { rating: formatRating(rating) })}
            style={styles.stars}
        >
            {STAR_VALUES.map((starValue) => (
                <Icon key={starValue} name={getStarIcon(rating, starValue)} size={size} color="star" />
            ))}
        </Row>
    );
}

/** One star and the mean rating; a store with no rating yet reads as new. */
export function RatingLabel({ rating }: { rating: number | null }): ReactNode {
    const { t } = useTranslation('ui');
    return (
        <Row gap="xs">
            <Icon name={rating === null ? 'star-outline' : 'star'} size={13} color="star" />
            <Text variant="label" weight="bold">
                {rating === null ? t('rating.none') : formatRating(rating)}
            </Text>
        </Row>
    );
}

/** `value` is 0 before a choice. */
export function RatingInput({ value, onChange }: { value: number; onChange: (rating: number) => void }): ReactNode {
    const { t } = useTranslation('ui');
    return (
        <Row role="radiogroup" aria-label={t('rating.label')} gap="none" justify="center">
            {STAR_VALUES.map((starValue) => (
                <Touchable
                    key={starValue}
                    role="radio"
                    aria-checked={starValue === value}
                    aria-label={t('rating.stars', { count: starValue })}
                    onPress={() => onChange(starValue)}
                    style={styles.target}
                >
                    <Icon name={getStarIcon(value, starValue)} size={36} color="star" />
                </Touchable>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ stars: { gap: 2 }, target: { padding: 6 } });
