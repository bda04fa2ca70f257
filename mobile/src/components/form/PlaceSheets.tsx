import { foldText, getProvinceName, searchProvinces, searchWards } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type Option, type SheetProps } from '../ui';

interface PlaceSheetProps extends SheetProps {
    /** The selected code; empty or undefined for none. */
    value?: string;
    onSelect: (code: string) => void;
    /** For a filter: adds a first row with this label, which selects the empty code. */
    allLabel?: string;
}

interface SearchableSheetProps extends PlaceSheetProps {
    title: string;
    searchPlaceholder: string;
    searchOptions: (query: string) => Option<string>[];
}

/** Hà Nội and TP. Hồ Chí Minh, the two largest cities. */
const PINNED_PROVINCE_CODES = ['01', '79'];

// On Android, `localeCompare` creates a native collator for every comparison.
const collator = new Intl.Collator('en');

function getSortKey({ label }: Option<string>): string {
    return foldText(label.replace('TP. ', ''));
}

function comparePlaces(first: Option<string>, second: Option<string>): number {
    const pinOrder =
        Number(PINNED_PROVINCE_CODES.includes(second.value)) - Number(PINNED_PROVINCE_CODES.includes(first.value));
    return pinOrder || collator.compare(getSortKey(first), getSortKey(second));
}

function PlaceSheet({ allLabel, value = '', ...sheetProps }: SearchableSheetProps): ReactNode {
    if (!sheetProps.isOpen) return null;
    const leadingOptions = allLabel ? [{ value: '', label: allLabel }] : [];
    return (
        <OptionSheet
            {...sheetProps}
            value={value}
            options={[...leadingOptions, ...sheetProps.searchOptions('').sort(comparePlaces)]}
        />
    );
}

export function ProvinceSheet(props: PlaceSheetProps): ReactNode {
    const { t } = useTranslation('ui');
    const searchOptions = (query: string): Option<string>[] =>
        searchProvinces(query).map(({ code, formerNames }) => ({
            value: code,
            label: getProvinceName(code),
            description:
                formerNames.length > 0 ? t('location.mergedProvinces', { names: formerNames.join(', ') }) : undefined
        }));
    return (
        <PlaceSheet
            {...props}
            title={t('location.province')}
            searchPlaceholder={t('location.searchProvince')}
            searchOptions={searchOptions}
        />
    );
}

export function WardSheet({ province, ...props }: PlaceSheetProps & { province: string }): ReactNode {
    const { t } = useTranslation('ui');
    const searchOptions = (query: string): Option<string>[] =>
        searchWards(province, query).map(({ code, name, formerNames }) => ({
            value: code,
            label: name,
            description:
                formerNames.length > 0 ? t('location.formerDistricts', { names: formerNames.join(', ') }) : undefined
        }));
    return (
        <PlaceSheet
            {...props}
            title={t('location.ward')}
            searchPlaceholder={t('location.searchWard')}
            searchOptions={searchOptions}
        />
    );
}
