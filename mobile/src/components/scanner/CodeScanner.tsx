import { MIN_TOUCH_TARGET, palette, radii, spacing } from '@kho-zin/contract';
import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeScanningResult, type BarcodeType } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { ScanTracker } from '../../utils/ScanTracker';
import { EmptyState, Icon, Row, Text, Touchable } from '../ui';
import { ScanFrame } from './ScanFrame';

/** Fractions of the camera's zoom range. */
const ZOOM_LEVELS = [0, 0.15, 0.3];

interface CodeScannerProps {
    barcodeTypes: BarcodeType[];
    /** Tells the user what to aim at. */
    hint: string;
    /** Called once each time a code comes into view and two frames agree on it. */
    onScan: (code: string) => void;
    /** Ignores codes, for example while a sheet is open. */
    isPaused?: boolean;
}

function useScanHandler({ onScan, isPaused }: CodeScannerProps): (result: BarcodeScanningResult) => void {
    const [tracker] = useState(() => new ScanTracker());
    // The camera may keep the first callback that it was given.
    const latestProps = useRef({ onScan, isPaused });
    useEffect(() => {
        latestProps.current = { onScan, isPaused };
    });
    return ({ data }) => {
        // A single frame can be a short misread of a wrinkled label.
        if (tracker.recordFrame(data, Date.now()) !== 2 || latestProps.current.isPaused) return;
        void impactAsync(ImpactFeedbackStyle.Medium);
        latestProps.current.onScan(data);
    };
}

function Viewfinder(props: CodeScannerProps & { onMountError: () => void }): ReactNode {
    const { t } = useTranslation('search');
    const { barcodeTypes, hint, onMountError } = props;
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [zoomIndex, setZoomIndex] = useState(0);
    const handleScan = useScanHandler(props);
    const controls = [
        {
            icon: 'flashlight',
            label: t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn'),
            isActive: isTorchOn,
            onPress: () => setIsTorchOn(!isTorchOn)
        },
        {
            icon: 'search',
            label: zoomIndex > 0 ? t('camera.zoomLevel', { level: zoomIndex }) : t('camera.zoom'),
            isActive: zoomIndex > 0,
            onPress: () => setZoomIndex((zoomIndex + 1) % ZOOM_LEVELS.length)
        }
    ] as const;

    return (
        <View style={styles.viewfinder}>
            <CameraView
                testID="camera"
                facing="back"
                enableTorch={isTorchOn}
                zoom={ZOOM_LEVELS[zoomIndex]}
                barcodeScannerSettings={{ barcodeTypes }}
                onBarcodeScanned={handleScan}
                onMountError={onMountError}
                style={StyleSheet.absoluteFill}
            />
            <View style={styles.overlay}>
                <ScanFrame shape={barcodeTypes.every((type) => type === 'qr') ? 'square' : 'wide'} />
                <Text variant="label" color="onBrand" align="center">
                    {hint}
                </Text>
                <Row wrap justify="center">
                    {controls.map(({ icon, label, isActive, onPress }) => (
                        <Touchable
                            key={icon}
                            onPress={onPress}
                            style={[styles.control, isActive && styles.activeControl]}
                        >
                            <Icon name={icon} size={18} color={isActive ? 'onGold' : 'onBrand'} />
                            <Text shrink variant="label" color={isActive ? 'onGold' : 'onBrand'}>
                                {label}
                            </Text>
                        </Touchable>
                    ))}
                </Row>
            </View>
        </View>
    );
}

/** A camera that reads codes and fills its parent. It asks for permission, and explains a refusal. */
export function CodeScanner(props: CodeScannerProps): ReactNode {
    const { t } = useTranslation(['search', 'ui']);
    const { status, requestAgain } = useCameraAccess();
    const openSettings = useOpenSettings();
    const isFocused = useIsFocused();
    const [hasFailed, setHasFailed] = useState(false);

    // A covered screen must release the camera, because only one preview can run.
    if (status === 'pending' || !isFocused) return <View style={styles.viewfinder} />;
    if (status === 'granted' && !hasFailed) return <Viewfinder {...props} onMountError={() => setHasFailed(true)} />;
    return (
        <ScrollView contentContainerStyle={styles.explanation}>
            {status === 'denied' ? (
                <EmptyState
                    icon="camera-outline"
                    title={t('camera.deniedTitle')}
                    message={t('camera.deniedMessage')}
                    action={{ label: t('camera.openSettings'), icon: 'settings-outline', onPress: openSettings }}
                    secondaryAction={requestAgain && { label: t('camera.askAgain'), onPress: requestAgain }}
                />
            ) : (
                <EmptyState
                    icon="videocam-off-outline"
                    title={t('camera.failedTitle')}
                    message={t('camera.failedMessage')}
                    action={{ label: t('ui:retry'), onPress: () => setHasFailed(false) }}
                />
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: palette.black },
    overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
    control: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: MIN_TOUCH_TARGET,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.pill,
        backgroundColor: palette.ink
    },
    activeControl: { backgroundColor: palette.goldLight },
    explanation: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg }
});
