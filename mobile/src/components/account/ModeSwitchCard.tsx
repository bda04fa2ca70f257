import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppMode } from '../../hooks/useAppMode';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { MenuCard, MenuRow } from '../ui';

const MODE_ICONS = { buyer: 'cart-outline', dealer: 'storefront-outline', partner: 'construct-outline' } as const;

/** One row for each of the user's modes other than the current one. */
export function ModeSwitchCard(): ReactNode {
    const { t } = useTranslation('account');
    const user = useCurrentUser();
    const { mode: currentMode, availableModes, switchMode } = useAppMode();
    const otherModes = availableModes.filter((mode) => mode !== currentMode);
    const subtitles = { buyer: user?.displayName, dealer: user?.store?.name, partner: user?.partner?.name };
    if (otherModes.length === 0) return null;
    return (
        <MenuCard>
            {otherModes.map((mode) => (
                <MenuRow
                    key={mode}
                    icon={MODE_ICONS[mode]}
                    tone="gold"
                    title={t(`modes.${mode}`)}
                    subtitle={subtitles[mode]}
                    onPress={() => switchMode(mode)}
                />
            ))}
        </MenuCard>
    );
}
