import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../ui';

interface AddButtonProps {
    productName: string;
    onPress: () => void;
    isDisabled?: boolean;
    isBusy?: boolean;
    size?: number;
    style?: StyleProp<ViewStyle>;
}

export function AddButton({ productName, ...buttonProps }: AddButtonProps): ReactNode {
    const { t } = useTranslation('ui');
    return (
        <IconButton
            icon="add"
            label={t('product.add', { name: productName })}
            variant="filled"
            shape="square"
            {...buttonProps}
        />
    );
}
