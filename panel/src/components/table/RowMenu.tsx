import { ActionIcon, Menu } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { IoEllipsisHorizontal } from 'react-icons/io5';

export interface RowAction {
    label: string;
    icon: IconType;
    isDestructive?: boolean;
    onClick: () => void;
}

interface RowMenuProps {
    /** Identifies the row in the button's accessible name. */
    rowName: string;
    /** `false` entries are skipped. */
    actions: (RowAction | false)[];
}

export function RowMenu({ rowName, actions }: RowMenuProps): ReactElement | null {
    const availableActions = actions.filter((action) => action !== false);
    if (availableActions.length === 0) return null;
    return (
        <Menu>
            <Menu.Target>
                <ActionIcon variant="subtle" aria-label={`Thao tác: ${rowName}`}>
                    <IoEllipsisHorizontal size={18} />
                </ActionIcon>
            </Menu.Target>
            <Menu.Dropdown miw={180}>
                {availableActions.map(({ label, icon: Icon, isDestructive, onClick }) => (
                    <Menu.Item
                        key={label}
                        leftSection={<Icon size={18} />}
                        color={isDestructive ? 'red' : undefined}
                        onClick={onClick}
                    >
                        {label}
                    </Menu.Item>
                ))}
            </Menu.Dropdown>
        </Menu>
    );
}
