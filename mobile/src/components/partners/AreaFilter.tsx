import { getProvinceName, getWardName } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProvinceSheet, WardSheet } from '../form';
import { ChipRow, FilterChip } from '../ui';

/** An empty code selects every province or ward. */
export interface Area {
    province: string;
    ward: string;
}

export interface AreaProps {
    area: Area;
    onChange: (area: Area) => void;
}

export function AreaFilter({ area: { province, ward }, onChange }: AreaProps): ReactNode {
    const { t } = useTranslation('partners');
    const [openSheet, setOpenSheet] = useState<keyof Area | null>(null);
    const closeSheet = (): void => setOpenSheet(null);
    return (
        <>
            <ChipRow>
                <FilterChip
                    icon="location-outline"
                    trailingIcon="chevron-down"
                    label={getProvinceName(province) || t('directory.allProvinces')}
                    isSelected={province !== ''}
                    onPress={() => setOpenSheet('province')}
                />
                {province !== '' && (
                    <FilterChip
                        trailingIcon="chevron-down"
                        label={getWardName(province, ward) || t('directory.allWards')}
                        isSelected={ward !== ''}
                        onPress={() => setOpenSheet('ward')}
                    />
                )}
            </ChipRow>
            <ProvinceSheet
                isOpen={openSheet === 'province'}
                onClose={closeSheet}
                value={province}
                allLabel={t('directory.allProvinces')}
                onSelect={(code) => onChange({ province: code, ward: '' })}
            />
            <WardSheet
                isOpen={openSheet === 'ward'}
                onClose={closeSheet}
                province={province}
                value={ward}
                allLabel={t('directory.allWards')}
                onSelect={(code) => onChange({ province, ward: code })}
            />
        </>
    );
}
