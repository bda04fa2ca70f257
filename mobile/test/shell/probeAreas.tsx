import { pointsRoutes, settingsRoutes } from '@kho-zin/contract';
import { useState } from 'react';
import { Button, Text } from '../../src/components/ui';
import { useApiQuery } from '../../src/hooks/useApiQuery';
import { useRequireSignIn } from '../../src/hooks/useRequireSignIn';
import { useSignOut } from '../../src/hooks/useSignOut';
import { authArea } from '../../src/navigation/areas/auth';
import type { AreaDefinition, ScreenName, ScreenProps } from '../../src/navigation/types';
import { createAccountStore } from '../../src/stores/createAccountStore';

// Minimal screens that replace the product's areas, so that the shell's tests do not depend on any feature.

export const useCounterStore = createAccountStore('counter', () => ({ count: 0 }));

function createTitleScreen(title: string) {
    return function TitleScreen({ route }: Pick<ScreenProps<ScreenName>, 'route'>) {
        return <Text role="heading">{[title, ...Object.values(route.params ?? {})].join(' ')}</Text>;
    };
}

/** Shows a public query, a private query, an account store and local state. */
function ProbeScreen() {
    const settings = useApiQuery(settingsRoutes.getPublicSettings, {}, { persist: true });
    const points = useApiQuery(pointsRoutes.getPointsHistory, {}, { persist: true });
    const { count } = useCounterStore();
    const [step, setStep] = useState(1);
    const requireSignIn = useRequireSignIn();
    const signOut = useSignOut();
    const addStep = () => useCounterStore.setState((state) => ({ count: state.count + step }));

    return (
        <>
            <Text>public {settings.data?.installRewardPoints ?? settings.status}</Text>
            <Text>private {points.data?.balance ?? 'none'}</Text>
            <Text>count {count}</Text>
            <Button label={`step ${step}`} onPress={() => setStep(step + 1)} />
            <Button label="add" onPress={() => requireSignIn(addStep)} />
            <Button label="sign out" onPress={signOut} />
        </>
    );
}

function FailingScreen(): never {
    throw new Error('Render failed');
}

const probeArea: AreaDefinition = {
    tabs: [
        { name: 'Home', component: ProbeScreen, path: '', mode: 'buyer', order: 1, icon: 'home' },
        {
            name: 'Orders',
            component: createTitleScreen('Orders'),
            path: 'orders',
            mode: 'buyer',
            order: 2,
            icon: 'receipt',
            useBadgeCount: () => 3
        },
        {
            name: 'DealerOrders',
            component: createTitleScreen('DealerOrders'),
            path: 'dealer/orders',
            mode: 'dealer',
            order: 1,
            icon: 'receipt'
        },
        {
            name: 'DealerStock',
            component: createTitleScreen('DealerStock'),
            path: 'dealer/stock',
            mode: 'dealer',
            order: 2,
            icon: 'cube'
        }
    ],
    screens: [
        { name: 'Search', component: createTitleScreen('Search'), path: 'search', insideTab: 'Home' },
        { name: 'Product', component: createTitleScreen('Product'), path: 'products/:sku' },
        { name: 'Cart', component: createTitleScreen('Cart'), path: 'cart', requiresSignIn: true },
        { name: 'BusinessType', component: createTitleScreen('BusinessType'), path: 'business-type' },
        { name: 'Terms', component: FailingScreen, path: 'failing' }
    ]
};

export const AREAS = [authArea, probeArea];
