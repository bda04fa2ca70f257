import { Anchor, Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { Thumbnail } from '../media/Thumbnail';
import classes from './table.module.css';

interface TextCellProps {
    title: ReactNode;
    subtitle?: ReactNode;
    /** Makes the title a link. */
    to?: string;
}

/** A bold line over a muted one. */
export function TextCell({ title, subtitle, to }: TextCellProps): ReactElement {
    return (
        <div className={classes.textCell}>
            <Text component="div" fw={600} lh={1.45} lineClamp={2}>
                {to ? (
                    <Anchor component={Link} to={to} c="inherit" inherit>
                        {title}
                    </Anchor>
                ) : (
                    title
                )}
            </Text>
            {subtitle && (
                <Text component="div" size="xs" c="dimmed" lh={1.5} lineClamp={2}>
                    {subtitle}
                </Text>
            )}
        </div>
    );
}

interface ProductCellProps {
    product: { name: string; partNo: string; imageUrl?: string | null };
    /** Follows the part number, such as the brand or the store. */
    detail?: string;
    to?: string;
}

export function ProductCell({ product, detail, to }: ProductCellProps): ReactElement {
    return (
        <Group gap="sm" wrap="nowrap" miw={220}>
            <Thumbnail imageUrl={product.imageUrl} size={40} />
            <TextCell title={product.name} subtitle={[product.partNo, detail].filter(Boolean).join(' · ')} to={to} />
        </Group>
    );
}
