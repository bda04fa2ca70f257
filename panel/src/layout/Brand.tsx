import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import logoUrl from '../assets/logo.svg';

/** The logo and name, for a brand-colored background. */
export function Brand({ isLarge = false }: { isLarge?: boolean }): ReactElement {
    const logoSize = isLarge ? 60 : 40;
    return (
        <Group gap={isLarge ? 'md' : 'sm'} wrap="nowrap">
            <img src={logoUrl} alt="" width={logoSize} height={logoSize} />
            <div>
                <Text c="white" fz={isLarge ? 28 : 'xl'} fw={800} lh={1.3} lts="-0.02em">
                    Kho Zin
                </Text>
                <Text c="var(--kz-gold-on-brand)" fz={isLarge ? 'sm' : 'xs'}>
                    Trang quản trị
                </Text>
            </div>
        </Group>
    );
}
