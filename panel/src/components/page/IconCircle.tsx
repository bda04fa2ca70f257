import type { Tone } from '@kho-zin/contract';
import { ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';

interface IconCircleProps {
    icon: IconType;
    tone?: Tone;
    size?: number;
}

export function IconCircle({ icon: Icon, tone = 'brand', size = 44 }: IconCircleProps): ReactElement {
    return (
        <ThemeIcon variant="light" color={tone} size={size} radius={size} aria-hidden>
            <Icon size={size / 2} />
        </ThemeIcon>
    );
}
