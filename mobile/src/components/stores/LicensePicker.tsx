import { radii, spacing } from '@kho-zin/contract';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { LocalPhoto } from '../../gateways/files';
import { createStyles } from '../../hooks/useTheme';
import { PhotoSourceSheet } from '../form/PhotoSourceSheet';
import { ProtectedImage } from '../layout/ProtectedImage';
import { IconCircle, Stack, Text, Touchable } from '../ui';

interface LicensePickerProps {
    value: LocalPhoto | null;
    /** The license that was already submitted, shown until another photo is picked. */
    submittedUrl: string | null;
    error: string | undefined;
    onChange: (photo: LocalPhoto) => void;
}

function LicensePreview({ value, submittedUrl }: Pick<LicensePickerProps, 'value' | 'submittedUrl'>): ReactNode {
    const { t } = useTranslation('stores');
    const styles = useStyles();
    if (value)
        return (
            <Image
                source={value.uri}
                accessibilityLabel={t('license.title')}
                cachePolicy="none"
                style={styles.preview}
            />
        );
    if (submittedUrl) return <ProtectedImage url={submittedUrl} label={t('license.title')} style={styles.preview} />;
    return <IconCircle icon="camera-outline" size={56} />;
}

export function LicensePicker({ value, submittedUrl, error, onChange }: LicensePickerProps): ReactNode {
    const { t } = useTranslation('stores');
    const styles = useStyles();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const label = t(value || submittedUrl ? 'license.replace' : 'license.add');

    function openSheet(): void {
        Keyboard.dismiss();
        setIsSheetOpen(true);
    }

    return (
        <Stack gap="xs">
            <Touchable
                aria-label={label}
                onPress={openSheet}
                style={[styles.box, error !== undefined && styles.invalidBox]}
            >
                <LicensePreview value={value} submittedUrl={submittedUrl} />
                <Stack flex>
                    <Text variant="subheading" color="brand">
                        {label}
                    </Text>
                    <Text variant="caption" color="muted">
                        {t('license.hint')}
                    </Text>
                </Stack>
            </Touchable>
            {error !== undefined && (
                <Text role="alert" variant="caption" color="danger">
                    {error}
                </Text>
            )}
            <PhotoSourceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('license.title')}
                onPick={onChange}
            />
        </Stack>
    );
}

const useStyles = createStyles(({ colors }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderRadius: radii.card,
        borderColor: colors.control,
        backgroundColor: colors.surface
    },
    invalidBox: { borderColor: colors.danger },
    preview: { width: 64, height: 88, borderRadius: radii.tag }
}));
