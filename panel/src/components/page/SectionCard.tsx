import { Group, Paper, Text, Title, type PaperProps } from '@mantine/core';
import type { ReactElement, ReactNode, Ref } from 'react';
import classes from './SectionCard.module.css';

interface SectionCardProps extends PaperProps {
    title?: string;
    description?: ReactNode;
    /** Controls or a badge at the right of the title. */
    actions?: ReactNode;
    /** Removes the padding around `children`, for a table or list that reaches the edges. */
    isFlush?: boolean;
    ref?: Ref<HTMLElement>;
    children: ReactNode;
}

export function SectionCard({
    title,
    description,
    actions,
    isFlush,
    children,
    ...paperProps
}: SectionCardProps): ReactElement {
    return (
        <Paper
            component="section"
            aria-label={title}
            radius="lg"
            shadow="xs"
            withBorder
            classNames={{ root: classes.card }}
            {...paperProps}
        >
            {title && (
                <div className={classes.header}>
                    <div>
                        <Title order={2}>{title}</Title>
                        {description && (
                            <Text component="div" size="xs" c="dimmed">
                                {description}
                            </Text>
                        )}
                    </div>
                    {actions && <Group gap="xs">{actions}</Group>}
                </div>
            )}
            {isFlush ? children : <div className={classes.body}>{children}</div>}
        </Paper>
    );
}
