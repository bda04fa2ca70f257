import { useStoreSync } from '../../hooks/stores/useStoreSync';
import { BankAccountScreen } from '../../screens/stores/BankAccountScreen';
import { BankChangeRequestScreen } from '../../screens/stores/BankChangeRequestScreen';
import { DealerReviewsScreen } from '../../screens/stores/DealerReviewsScreen';
import { DealerStoreScreen } from '../../screens/stores/DealerStoreScreen';
import { PointsStatementScreen } from '../../screens/stores/PointsStatementScreen';
import { ShippingFeesScreen } from '../../screens/stores/ShippingFeesScreen';
import { StoreApplicationFormScreen } from '../../screens/stores/StoreApplicationFormScreen';
import { StoreApplicationScreen } from '../../screens/stores/StoreApplicationScreen';
import { StorefrontEditorScreen } from '../../screens/stores/StorefrontEditorScreen';
import { StoreScreen } from '../../screens/stores/StoreScreen';
import { StoreSettingsScreen } from '../../screens/stores/StoreSettingsScreen';
import { StoresScreen } from '../../screens/stores/StoresScreen';
import { StoreTeamScreen } from '../../screens/stores/StoreTeamScreen';
import type { AreaDefinition } from '../types';

export type StoresParamList = {
    Stores: undefined;
    Store: { storeId: string };
    StoreApplication: undefined;
    StoreApplicationForm: undefined;
    StoreSettings: undefined;
    StorefrontEditor: undefined;
    ShippingFees: undefined;
    BankAccount: undefined;
    BankChangeRequest: undefined;
    StoreTeam: undefined;
    DealerReviews: undefined;
    PointsStatement: undefined;
    DealerStore: undefined;
};

export const storesArea: AreaDefinition = {
    screens: [
        { name: 'Stores', component: StoresScreen, path: 'stores' },
        { name: 'Store', component: StoreScreen, path: 'stores/:storeId' },
        {
            name: 'StoreApplication',
            component: StoreApplicationScreen,
            path: 'store-application',
            requiresSignIn: true
        },
        {
            name: 'StoreApplicationForm',
            component: StoreApplicationFormScreen,
            path: 'store-application/form',
            requiresSignIn: true
        },
        { name: 'StoreSettings', component: StoreSettingsScreen, path: 'dealer/settings', requiresSignIn: true },
        {
            name: 'StorefrontEditor',
            component: StorefrontEditorScreen,
            path: 'dealer/settings/storefront',
            requiresSignIn: true
        },
        { name: 'ShippingFees', component: ShippingFeesScreen, path: 'dealer/settings/shipping', requiresSignIn: true },
        { name: 'BankAccount', component: BankAccountScreen, path: 'dealer/settings/bank', requiresSignIn: true },
        {
            name: 'BankChangeRequest',
            component: BankChangeRequestScreen,
            path: 'dealer/settings/bank/new',
            requiresSignIn: true
        },
        { name: 'StoreTeam', component: StoreTeamScreen, path: 'dealer/team', requiresSignIn: true },
        { name: 'DealerReviews', component: DealerReviewsScreen, path: 'dealer/reviews', requiresSignIn: true },
        {
            name: 'PointsStatement',
            component: PointsStatementScreen,
            path: 'dealer/points-statement',
            requiresSignIn: true
        }
    ],
    tabs: [
        {
            name: 'DealerStore',
            component: DealerStoreScreen,
            path: 'dealer/store',
            mode: 'dealer',
            order: 5,
            icon: 'storefront'
        }
    ],
    useBackgroundSync: useStoreSync
};
