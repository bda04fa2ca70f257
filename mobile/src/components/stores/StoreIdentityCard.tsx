import { buildThumbnailUrl, formatLocation, formatPhoneNumber, radii, type ManagedStore } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProtectedImage } from '../../hooks/useProtectedImage';
import { ProtectedImage } from '../layout/ProtectedImage';
import { Card, ImageViewer, Row, SectionHeader, Stack, Touchable, ValueBlock } from '../ui';

function LicenseViewer({ url, onClose }: { url: string; onClose: () => void }): ReactNode {
    const { data: uri } = useProtectedImage(url);
    return <ImageViewer sources={[{ uri }]} openIndex={uri ? 0 : null} onClose={onClose} />;
}

interface StoreIdentityCardProps {
    store: ManagedStore;
    /** Only owners may download the license. */
    canViewLicense: boolean;
    children?: ReactNode;
}

export function StoreIdentityCard({ store, canViewLicense, children }: StoreIdentityCardProps): ReactNode {
    const { t } = useTranslation('stores');
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const licenseUrl = canViewLicense ? store.licenseUrl : null;
    return (
        <Card>
            <SectionHeader title={t('application.details')} />
            <Row gap="md" align="flex-start">
                <Stack flex gap="md">
                    <ValueBlock label={t('fields.name')} value={store.name} valueVariant="subheading" />
                    <ValueBlock label={t('fields.taxCode')} value={store.taxCode} valueVariant="subheading" />
                    <ValueBlock
                        label={t('fields.phone')}
                        value={formatPhoneNumber(store.phone)}
                        valueVariant="subheading"
                    />
                </Stack>
                {licenseUrl !== null && (
                    <Touchable aria-label={t('license.view')} onPress={() => setIsViewerOpen(true)}>
                        <ProtectedImage
                            url={buildThumbnailUrl(licenseUrl)}
                            label={t('license.title')}
                            style={styles.license}
                        />
                    </Touchable>
                )}
            </Row>
            <ValueBlock label={t('fields.address')} value={formatLocation(store)} valueVariant="subheading" />
            {children}
            {isViewerOpen && licenseUrl !== null && (
                <LicenseViewer url={licenseUrl} onClose={() => setIsViewerOpen(false)} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ license: { width: 88, height: 124, borderRadius: radii.tag } });
