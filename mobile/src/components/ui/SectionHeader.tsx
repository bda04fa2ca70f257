import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
    title: string;
    onAction?: () => void;
    /** Defaults to "See all". */
    actionLabel?: string;
    right?: ReactNode;
}

export function SectionHeader({ title, onAction, actionLabel, right }: SectionHeaderProps): ReactNode {
    const { t } = useTranslation('ui');
    const label = actionLabel ?? t('seeAll');
    return (
        <Row>
            <Text flex role="heading" variant="heading">
                {title}
            </Text>
            {right}
            {onAction && (
                <Button
                    label={label}
                    aria-label={`${label}: ${title}`}
                    variant="text"
                    size="small"
                    onPress={onAction}
                    style={styles.action}
                />
            )}
        </Row>
    );
}

// The touch target overlaps the surrounding gaps, so that the row is as tall as its title.
const styles = StyleSheet.create({ action: { marginVertical: -10 } });
