import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ForegroundColor } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Filled glyphs that Ionicons lacks, on a 24 × 24 grid. */
const CUSTOM_PATHS = {
    crown: 'M2.2 7.4c-.2-.9.8-1.5 1.5-1l4.1 3.2 3.4-5.7c.4-.6 1.2-.6 1.6 0l3.4 5.7 4.1-3.2c.7-.5 1.7.1 1.5 1l-2.1 11.4c-.1.7-.7 1.2-1.4 1.2H5.7c-.7 0-1.3-.5-1.4-1.2Z',
    verified:
        'M8.6 3.8a3.5 3.5 0 0 1 6.8 0 3.5 3.5 0 0 1 4.8 4.8 3.5 3.5 0 0 1 0 6.8 3.5 3.5 0 0 1-4.8 4.8 3.5 3.5 0 0 1-6.8 0 3.5 3.5 0 0 1-4.8-4.8 3.5 3.5 0 0 1 0-6.8 3.5 3.5 0 0 1 4.8-4.8ZM6.8 12.5l3.7 3.7 6.7-6.7-1.5-1.5-5.2 5.2-2.2-2.2Z',
    truck: 'M2.5 4.5h11A1.5 1.5 0 0 1 15 6v1.5h3.3c.6 0 1.1.3 1.4.7L23 12.5V16a1 1 0 0 1-1 1h-.6a4 4 0 0 0-7.8 0h-3.2a4 4 0 0 0-7.8 0H2a1 1 0 0 1-1-1V6a1.5 1.5 0 0 1 1.5-1.5ZM16 9.3v3h4.5l-2.3-3ZM6.5 15.2a2.6 2.6 0 1 0 0 5.2 2.6 2.6 0 0 0 0-5.2Zm11 0a2.6 2.6 0 1 0 0 5.2 2.6 2.6 0 0 0 0-5.2Z'
};

type CustomIconName = keyof typeof CUSTOM_PATHS;
export type IconName = keyof typeof Ionicons.glyphMap | CustomIconName;

function isCustomIcon(name: IconName): name is CustomIconName {
    return name in CUSTOM_PATHS;
}

interface IconProps {
    name: IconName;
    size?: number;
    color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
    const fill = useTheme().foregrounds[color];
    return (
        <View aria-hidden>
            {isCustomIcon(name) ? (
                <Svg width={size} height={size} viewBox="0 0 24 24">
                    <Path d={CUSTOM_PATHS[name]} fill={fill} fillRule="evenodd" />
                </Svg>
            ) : (
                <Ionicons name={name} size={size} color={fill} />
            )}
        </View>
    );
}
