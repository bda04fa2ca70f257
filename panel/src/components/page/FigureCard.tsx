import { formatNumber, type Tone } from '@kho-zin/contract';
import { Group, Skeleton, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';
import classes from './FigureCard.module.css';
import { IconCircle } from './IconCircle';

interface FigureCardProps {
    label: string;
    /** A number gets digit grouping; undefined shows a skeleton. */
    value: string | number | undefined;
    icon: IconType;
    tone?: Tone;
    hint?: ReactNode;
    /** The list behind the figure. */
    to?: string;
}

export function FigureCard({ label, value, icon, tone, hint, to }: FigureCardProps): ReactElement {
    const content = (
        <>
            <Group gap={10} wrap="nowrap">
                <IconCircle icon={icon} tone={tone} size={36} />
                <span className={classes.label}>{label}</span>
                {to && <IoChevronForward className={classes.chevron} aria-hidden />}
            </Group>
            <Skeleton visible={value === undefined} className={classes.value}>
                {typeof value === 'number' ? formatNumber(value) : value}
            </Skeleton>
            {hint && (
                <Text component="div" size="xs" c="dimmed">
                    {hint}
                </Text>
            )}
        </>
    );
    return to ? (
        <Link to={to} className={classes.card}>
            {content}
        </Link>
    ) : (
        <div className={classes.card}>{content}</div>
    );
}
