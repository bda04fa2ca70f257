import { catalogRoutes, type ProductSummary } from '@kho-zin/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../stores/toastStore';
import { hasErrorCode } from '../../utils/ApiError';
import { useAddToCart } from '../useAddToCart';
import { useCurrentUser } from '../useCurrentUser';
import { useErrorText } from '../useErrorText';
import { useServices } from '../../contexts/ServicesContext';

export type ScanMode = 'product' | 'cart' | 'stock';

interface CodeLookup {
    lookUpCode: (code: string) => Promise<void>;
    isLookingUp: boolean;
    /** What cart mode has added, one entry a unit, newest last. */
    addedProducts: ProductSummary[];
}

// A QR code can hold a URL or a long text, which is no use as a query or a barcode.
const PRODUCT_CODE = /^[\w ./-]{1,64}$/;

/** Finds the listing of a scanned or typed code, then opens it or adds it to the cart. */
export function useCodeLookup(mode: ScanMode, navigation: ScreenProps<'Scanner'>['navigation']): CodeLookup {
    const { t } = useTranslation('search');
    const { api } = useServices();
    const ownStoreId = useCurrentUser()?.storeId ?? undefined;
    const addToCart = useAddToCart();
    const getErrorText = useErrorText();
    const [pendingCount, setPendingCount] = useState(0);
    const [addedProducts, setAddedProducts] = useState<ProductSummary[]>([]);

    function handleProduct(product: ProductSummary): void {
        if (mode === 'cart') {
            const onAdded = () => setAddedProducts((products) => [...products, product]);
            addToCart([{ product, qty: 1 }], { isSilent: true, onAdded });
        } else if (navigation.isFocused()) {
            navigation.replace(mode === 'stock' ? 'ListingEditor' : 'Product', { sku: product.sku });
        }
    }

    function reportUnknownCode(scannedText: string): void {
        const code = PRODUCT_CODE.test(scannedText) ? scannedText : undefined;
        const title = t(mode === 'stock' ? 'scanner.notInStock' : 'scanner.notFound');
        const action =
            mode === 'stock'
                ? {
                      label: t('scanner.addListing'),
                      onPress: () => navigation.navigate('ListingEditor', { barcode: code })
                  }
                : { label: t('scanner.searchManually'), onPress: () => navigation.navigate('Search', { q: code }) };
        showToast(code ? { title, message: t('scanner.code', { code }), action } : { message: title, action });
    }

    async function lookUpCode(code: string): Promise<void> {
        setPendingCount((count) => count + 1);
        try {
            const query = { storeId: mode === 'stock' ? ownStoreId : undefined };
            handleProduct(await api.call(catalogRoutes.getProductByBarcode, { params: { code }, query }));
        } catch (error) {
            void notificationAsync(NotificationFeedbackType.Error);
            if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed')) reportUnknownCode(code);
            else showToast({ tone: 'error', message: getErrorText(error) });
        } finally {
            setPendingCount((count) => count - 1);
        }
    }

    return { lookUpCode, isLookingUp: pendingCount > 0, addedProducts };
}
