import { formatNumber, type ProductSummary } from '@kho-zin/contract';
import type { BarcodeType } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceText, ProductLine } from '../../components/product';
import { CodeScanner } from '../../components/scanner';
import { CodeEntrySheet } from '../../components/search/CodeEntrySheet';
import { Button, Screen, ScreenHeader, SegmentedTabs, Stack } from '../../components/ui';
import { useCodeLookup, type ScanMode } from '../../hooks/search/useCodeLookup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { ScreenProps } from '../../navigation/types';
import { useCartQuantity } from '../../stores/cartStore';

const BARCODE_TYPES: BarcodeType[] = ['code39', 'code128', 'ean13', 'upc_a', 'qr', 'datamatrix'];
const BUYER_MODES = ['product', 'cart'] as const;

function CartTally({ lastProduct, scanCount }: { lastProduct: ProductSummary; scanCount: number }): ReactNode {
    const { t } = useTranslation('search');
    const navigation = useAppNavigation();
    const quantity = formatNumber(useCartQuantity(lastProduct.sku));
    return (
        <Stack gap="md" aria-live="polite">
            <ProductLine
                imageUrl={lastProduct.imageUrl}
                name={lastProduct.name}
                caption={`${lastProduct.partNo} · ${t('scanner.inCart', { quantity })}`}
                right={<PriceText price={lastProduct.price} size="small" />}
            />
            <Button
                icon="cart-outline"
                label={t('scanner.viewCart', { count: scanCount })}
                onPress={() => navigation.navigate('Cart')}
            />
        </Stack>
    );
}

export function ScannerScreen({ route, navigation }: ScreenProps<'Scanner'>): ReactNode {
    const { t } = useTranslation('search');
    const user = useCurrentUser();
    const requireSignIn = useRequireSignIn();
    const [isTyping, setIsTyping] = useState(false);
    const [selectedMode, setSelectedMode] = useState<ScanMode>(route.params?.mode ?? 'product');
    const isModeAllowed = { product: true, cart: user !== null, stock: Boolean(user?.storeId) };
    const mode = isModeAllowed[selectedMode] ? selectedMode : 'product';
    const { lookUpCode, isLookingUp, addedProducts } = useCodeLookup(mode, navigation);
    const lastProduct = addedProducts.at(-1);

    function selectMode(nextMode: ScanMode): void {
        if (nextMode === 'cart') requireSignIn(() => setSelectedMode(nextMode));
        else setSelectedMode(nextMode);
    }

    return (
        <Screen
            isScrollable={false}
            header={
                <ScreenHeader title={t(mode === 'stock' ? 'scanner.stockTitle' : 'scan')}>
                    {mode !== 'stock' && (
                        <SegmentedTabs
                            tabs={BUYER_MODES.map((value) => ({ value, label: t(`scanner.modes.${value}`) }))}
                            value={mode}
                            onChange={selectMode}
                        />
                    )}
                </ScreenHeader>
            }
            footer={
                <>
                    {lastProduct && <CartTally lastProduct={lastProduct} scanCount={addedProducts.length} />}
                    <Button
                        variant="tonal"
                        icon="keypad-outline"
                        label={t('scanner.typeCode')}
                        isBusy={isLookingUp}
                        onPress={() => setIsTyping(true)}
                    />
                </>
            }
        >
            <CodeScanner
                barcodeTypes={BARCODE_TYPES}
                hint={t(`scanner.hints.${mode}`)}
                isPaused={isTyping}
                onScan={lookUpCode}
            />
            <CodeEntrySheet isOpen={isTyping} onClose={() => setIsTyping(false)} onSubmit={lookUpCode} />
        </Screen>
    );
}
