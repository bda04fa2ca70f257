import { getProvinceName, searchProvinces, searchWards, type AdministrativeUnit } from '@kho-zin/contract';
import { Select, SimpleGrid, Text, TextInput, type ComboboxItem, type SelectProps } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactElement } from 'react';

interface UnitSelectProps extends SelectProps {
    searchUnits: (query: string) => AdministrativeUnit[];
    getUnitName: (unit: AdministrativeUnit) => string;
}

function UnitSelect({ searchUnits, getUnitName, value, ...selectProps }: UnitSelectProps): ReactElement {
    const units = searchUnits('');
    const createOption = (unit: AdministrativeUnit): ComboboxItem => ({ value: unit.code, label: getUnitName(unit) });

    function renderOption({ option }: { option: ComboboxItem }): ReactElement {
        const formerNames = units.find((unit) => unit.code === option.value)?.formerNames.join(', ');
        return (
            <div>
                {option.label}
                {formerNames && (
                    <Text size="xs" c="dimmed">
                        Trước đây: {formerNames}
                    </Text>
                )}
            </div>
        );
    }

    return (
        <Select
            searchable
            value={value || null}
            data={units.map(createOption)}
            filter={({ search }) => searchUnits(search).map(createOption)}
            renderOption={renderOption}
            {...selectProps}
        />
    );
}

/** Selects a province code. The search ignores accents and also matches former names. */
function ProvinceSelect(props: SelectProps): ReactElement {
    return <UnitSelect searchUnits={searchProvinces} getUnitName={({ code }) => getProvinceName(code)} {...props} />;
}

interface LocationFieldsProps {
    form: { getInputProps: (path: string) => GetInputPropsReturnType };
    /** Path of the object that holds `province`, `ward` and `street`, unless they are top-level fields. */
    path?: string;
}

export function LocationFields({ form, path }: LocationFieldsProps): ReactElement {
    const getFieldProps = (name: string): GetInputPropsReturnType =>
        form.getInputProps(path ? `${path}.${name}` : name);
    const province = getFieldProps('province');
    const ward = getFieldProps('ward');

    function changeProvince(provinceCode: string | null): void {
        if (provinceCode === province.value) return;
        province.onChange(provinceCode ?? '');
        ward.onChange('');
    }

    return (
        <>
            <SimpleGrid cols={2}>
                <ProvinceSelect
                    label="Tỉnh, thành phố"
                    placeholder="Tìm theo tên mới hoặc cũ"
                    {...province}
                    onChange={changeProvince}
                />
                <UnitSelect
                    key={province.value}
                    label="Phường, xã"
                    placeholder="Tìm theo tên hoặc quận cũ"
                    disabled={!province.value}
                    searchUnits={(query) => searchWards(province.value, query)}
                    getUnitName={({ name }) => name}
                    {...ward}
                />
            </SimpleGrid>
            <TextInput label="Số nhà, tên đường" {...getFieldProps('street')} />
        </>
    );
}
