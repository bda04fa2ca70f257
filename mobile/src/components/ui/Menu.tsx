import { spacing, type Tone } from '@kho-zin/contract';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Layout';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows with a divider between its direct children. */
export function MenuCard({ title, children }: { title?: string; children: ReactNode }): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Stack gap="sm">
            {title ? (
                <Text role="heading" variant="overline" color="muted" style={styles.cardTitle}>
                    {title}
                </Text>
            ) : null}
            <Card padding="none" gap="none" style={styles.card}>
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider />}
                        {row}
                    </Fragment>
                ))}
            </Card>
        </Stack>
    );
}

interface RowLabelProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** The icon's tone. `red` also colors the title, for a destructive row. */
    tone?: Tone;
}

function RowLabel({ title, subtitle, icon, tone }: RowLabelProps): ReactNode {
    return (
        <>
            {icon && <IconCircle icon={icon} tone={tone} />}
            <Stack flex>
                <Text variant="subheading" weight="semibold" color={tone === 'red' ? 'danger' : 'primary'}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="muted">
                        {subtitle}
                    </Text>
                ) : null}
            </Stack>
        </>
    );
}

interface MenuRowProps extends RowLabelProps {
    value?: string;
    badgeCount?: number;
    /** Replaces the chevron. It is outside the pressable area, so it may hold buttons. */
    right?: ReactNode;
    onPress?: () => void;
}

export function MenuRow({ value, badgeCount = 0, right, onPress, ...labelProps }: MenuRowProps): ReactNode {
    const content = (
        <View style={styles.row}>
            <RowLabel {...labelProps} />
            {value ? (
                <Text variant="small" color="muted" align="right" style={styles.value}>
                    {value}
                </Text>
            ) : null}
            <Badge count={badgeCount} />
            {onPress && !right && <Icon name="chevron-forward" size={18} color="muted" />}
        </View>
    );
    return (
        <Row>
            <Stack flex>{onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}</Stack>
            {right}
        </Row>
    );
}

export interface SwitchRowProps extends RowLabelProps {
    value: boolean;
    onChange: (value: boolean) => void;
    isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, isDisabled = false, ...labelProps }: SwitchRowProps): ReactNode {
    return (
        <Touchable
            role="switch"
            aria-checked={value}
            disabled={isDisabled}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <RowLabel {...labelProps} />
            <SwitchIndicator isOn={value} isDisabled={isDisabled} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cardTitle: { marginTop: spacing.xs, marginLeft: spacing.xs },
    card: { paddingHorizontal: 14, paddingVertical: 2 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 56, paddingVertical: 10 },
    value: { maxWidth: '45%' }
});
