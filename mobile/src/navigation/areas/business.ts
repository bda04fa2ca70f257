import type { LocalFile } from '../../gateways/files';
import { BusinessTypeScreen } from '../../screens/business/BusinessTypeScreen';
import { ExportsScreen } from '../../screens/business/ExportsScreen';
import { FrequentPartsScreen } from '../../screens/business/FrequentPartsScreen';
import { FileListPreviewScreen, TextListPreviewScreen } from '../../screens/business/ListPreviewScreens';
import { QuickOrderScreen } from '../../screens/business/QuickOrderScreen';
import { TierScreen } from '../../screens/business/TierScreen';
import type { AreaDefinition } from '../types';

export type BusinessParamList = {
    Tier: undefined;
    BusinessType: { isOnboarding?: boolean } | undefined;
    QuickOrder: { orderId?: string } | undefined;
    TextListPreview: undefined;
    FileListPreview: LocalFile;
    FrequentParts: undefined;
    Exports: undefined;
};

export const businessArea: AreaDefinition = {
    screens: [
        { name: 'Tier', component: TierScreen, path: 'tier' },
        { name: 'BusinessType', component: BusinessTypeScreen, path: 'business-type', requiresSignIn: true },
        { name: 'QuickOrder', component: QuickOrderScreen, path: 'quick-order', requiresSignIn: true },
        { name: 'TextListPreview', component: TextListPreviewScreen, path: 'quick-order/text', requiresSignIn: true },
        { name: 'FileListPreview', component: FileListPreviewScreen, path: 'quick-order/file', requiresSignIn: true },
        { name: 'FrequentParts', component: FrequentPartsScreen, path: 'frequent-parts', requiresSignIn: true },
        { name: 'Exports', component: ExportsScreen, path: 'exports', requiresSignIn: true }
    ]
};
