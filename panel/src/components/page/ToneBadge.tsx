import type { Tone } from '@kho-zin/contract';
import { Badge } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface ToneBadgeProps {
    tone: Tone;
    icon?: IconType;
    children: ReactNode;
}

export function ToneBadge({ tone, icon: Icon, children }: ToneBadgeProps): ReactElement {
    return (
        <Badge component="span" color={tone} leftSection={Icon && <Icon size={14} aria-hidden />}>
            {children}
        </Badge>
    );
}
