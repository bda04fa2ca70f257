import { ActionIcon, Tooltip, type ActionIconProps } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';

interface IconButtonProps extends ActionIconProps {
    icon: IconType;
    /** The tooltip and the accessible name. */
    label: string;
    onClick: (() => void) | undefined;
}

export function IconButton({ icon: Icon, label, ...buttonProps }: IconButtonProps): ReactElement {
    return (
        <Tooltip label={label} disabled={buttonProps.disabled}>
            <ActionIcon aria-label={label} {...buttonProps}>
                <Icon size={18} />
            </ActionIcon>
        </Tooltip>
    );
}
