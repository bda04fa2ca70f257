import { gradients, palette } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

const NUT_PATH =
    'M471.9 179.1Q512 156 552.1 179.1L780.2 310.9Q820.3 334 820.3 380.3V643.7Q820.3 690 780.2 713.1L552.1 844.9Q512 868 471.9 844.9L243.8 713.1Q203.7 690 203.7 643.7V380.3Q203.7 334 243.8 310.9ZM359 512a153 153 0 1 0 306 0a153 153 0 1 0-306 0Z';
const THREAD_PATH = 'M306 512A206 206 0 0 1 512 306M718 512A206 206 0 0 1 512 718';
const CORNER_RATIO = 0.28;

interface LogoProps {
    size?: number;
    /** Replaces the nut on the gold tile, to mark dealer or partner mode. */
    icon?: IconName;
}

export function Logo({ size = 40, icon }: LogoProps): ReactNode {
    return (
        <Gradient
            aria-hidden
            colors={gradients.gold}
            style={[styles.tile, { width: size, height: size, borderRadius: size * CORNER_RATIO }]}
        >
            {icon ? (
                <Icon name={icon} size={size * 0.55} color="onGold" />
            ) : (
                <Svg width={size * 0.8} height={size * 0.8} viewBox="0 0 1024 1024">
                    <Path d={NUT_PATH} fill={palette.brandDeep} fillRule="evenodd" />
                    <Path
                        d={THREAD_PATH}
                        fill="none"
                        stroke={palette.goldLight}
                        strokeWidth={20}
                        strokeLinecap="round"
                    />
                </Svg>
            )}
        </Gradient>
    );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
