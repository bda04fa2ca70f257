import { getProvinceName, getWardName } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type ButtonAction } from '../ui';
import type { AreaProps } from './AreaFilter';

/** Says that the area has no partner, and offers the next wider one. */
export function EmptyDirectory({ area, onChange, isSearching }: AreaProps & { isSearching: boolean }): ReactNode {
    const { t } = useTranslation('partners');
    const names = { province: getProvinceName(area.province), ward: getWardName(area.province, area.ward) };

    function getAreaContent(): { title: string; message: string; action?: ButtonAction } {
        if (area.ward) {
            return {
                title: t('directory.emptyWard', names),
                message: t('directory.emptyWardMessage'),
                action: { label: t('directory.showProvince', names), onPress: () => onChange({ ...area, ward: '' }) }
            };
        }
        if (!area.province) return { title: t('directory.empty'), message: t('directory.emptyMessage') };
        return {
            title: t('directory.emptyProvince', names),
            message: t('directory.emptyMessage'),
            action: { label: t('directory.showCountry'), onPress: () => onChange({ province: '', ward: '' }) }
        };
    }

    const searchContent = { title: t('directory.noMatch'), message: t('directory.noMatchMessage') };
    return <EmptyState icon="construct-outline" {...getAreaContent()} {...(isSearching && searchContent)} />;
}
