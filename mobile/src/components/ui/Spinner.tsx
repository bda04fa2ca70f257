import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ForegroundColor } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface SpinnerProps {
    color?: ForegroundColor;
    size?: 'small' | 'large';
}

export function Spinner({ color = 'brand', size }: SpinnerProps): ReactNode {
    return <ActivityIndicator color={useTheme().foregrounds[color]} size={size} />;
}
