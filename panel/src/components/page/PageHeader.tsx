import { Anchor, Breadcrumbs, Group, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { usePageTitle } from '../../hooks/usePageTitle';
import classes from './PageHeader.module.css';

interface PageHeaderProps {
    /** The ancestors of the page, outermost first. */
    breadcrumbs?: { label: string; to?: string }[];
    /** Also the document title. */
    title: string;
    /** Badges beside the title. */
    status?: ReactNode;
    description?: ReactNode;
    actions?: ReactNode;
}

export function PageHeader({ breadcrumbs, title, status, description, actions }: PageHeaderProps): ReactElement {
    usePageTitle(title);
    return (
        <div className={classes.header}>
            <div className={classes.heading}>
                {breadcrumbs && (
                    <Breadcrumbs
                        separator="›"
                        separatorMargin={5}
                        classNames={{ breadcrumb: classes.breadcrumb, separator: classes.breadcrumb }}
                    >
                        {breadcrumbs.map(({ label, to }) =>
                            to ? (
                                <Anchor key={label} component={Link} to={to} fw={400}>
                                    {label}
                                </Anchor>
                            ) : (
                                <span key={label}>{label}</span>
                            )
                        )}
                    </Breadcrumbs>
                )}
                <Group gap="sm">
                    <Title order={1} className={classes.title}>
                        {title}
                    </Title>
                    {status}
                </Group>
                {description && (
                    <Text component="div" c="dimmed">
                        {description}
                    </Text>
                )}
            </div>
            {actions && (
                <Group gap="xs" className={classes.actions}>
                    {actions}
                </Group>
            )}
        </div>
    );
}
