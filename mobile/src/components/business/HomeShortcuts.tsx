import { isActivePartnerStatus, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { IconCircle, Row, Text, Touchable, type IconName } from '../ui';
import { getBusinessGroup, type BusinessGroup } from './businessGroups';

interface Shortcut {
    icon: IconName;
    open: (navigation: ReturnType<typeof useAppNavigation>) => void;
}

const SHORTCUTS = {
    bikes: { icon: 'speedometer-outline', open: ({ navigate }) => navigate('MyBikes') },
    diagrams: { icon: 'layers-outline', open: ({ navigate }) => navigate('ModelLines') },
    vouchers: { icon: 'ticket-outline', open: ({ navigate }) => navigate('Vouchers') },
    partners: { icon: 'construct-outline', open: ({ navigate }) => navigate('Partners') },
    scan: { icon: 'barcode-outline', open: ({ navigate }) => navigate('Scanner', { mode: 'cart' }) },
    buyAgain: { icon: 'repeat', open: ({ navigate }) => navigate('FrequentParts') },
    quickOrder: { icon: 'flash-outline', open: ({ navigate }) => navigate('QuickOrder') },
    priceList: { icon: 'pricetags-outline', open: ({ navigate }) => navigate('Exports') },
    substitutes: {
        icon: 'swap-horizontal',
        open: ({ navigate }) => navigate('ReferenceTables', { table: 'substitute' })
    },
    becomePartner: { icon: 'ribbon-outline', open: ({ navigate }) => navigate('PartnerApplication') },
    redeem: { icon: 'qr-code-outline', open: ({ navigate }) => navigate('PartnerRedeem') }
} satisfies Record<string, Shortcut>;

const SHORTCUTS_BY_GROUP: Record<BusinessGroup, (keyof typeof SHORTCUTS)[]> = {
    rider: ['bikes', 'diagrams', 'vouchers', 'partners'],
    workshop: ['scan', 'diagrams', 'buyAgain', 'quickOrder'],
    trade: ['quickOrder', 'priceList', 'buyAgain', 'substitutes'],
    service: ['becomePartner', 'scan', 'diagrams', 'buyAgain']
};

export function HomeShortcuts(): ReactNode {
    const { t } = useTranslation('business');
    const navigation = useAppNavigation();
    const user = useCurrentUser();
    const isPartner = isActivePartnerStatus(user?.partner?.status);
    const names = SHORTCUTS_BY_GROUP[getBusinessGroup(user)].map((name) =>
        name === 'becomePartner' && isPartner ? 'redeem' : name
    );
    return (
        <Row gap="xs" align="flex-start" testID="home-shortcuts">
            {names.map((name) => (
                <Touchable key={name} onPress={() => SHORTCUTS[name].open(navigation)} style={styles.shortcut}>
                    <IconCircle icon={SHORTCUTS[name].icon} size={44} />
                    <Text variant="caption" weight="semibold" align="center">
                        {t(`shortcuts.${name}`)}
                    </Text>
                </Touchable>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs } });
