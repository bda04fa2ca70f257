import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ForegroundColor } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface SpinnerProps {
    color?: ForegroundColor;
    size?: 'small' | 'large';
}

export function Spinner({ color = 'brand', size }: SpinnerProps): ReactNode {
    const { t } = useTranslation('ui');
    return <ActivityIndicator aria-label={t('loading')} color={useTheme().foregrounds[color]} size={size} />;
}
