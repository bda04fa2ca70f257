import {
    catalogRoutes,
    DEALER_TIERS,
    formatMoney,
    formatNumber,
    getMinServiceablePrice,
    settingsRoutes,
    type Listing,
    type ListingOptions
} from '@kho-zin/contract';
import {
    Alert,
    Autocomplete,
    Grid,
    MultiSelect,
    SimpleGrid,
    Stack,
    Switch,
    TagsInput,
    Textarea,
    TextInput
} from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { IntegerInput, MoneyInput, SectionCard } from '../../components';
import { useApiQuery } from '../../hooks';
import type { ListingForm } from './listing-form';
import { ListingImagesInput } from './ListingImagesInput';

const VISIBLE_OPTION_COUNT = 60;

interface SectionProps {
    form: ListingForm;
    options?: ListingOptions;
}

function DetailsSection({ form, options, children }: SectionProps & { children?: ReactNode }): ReactElement {
    return (
        <SectionCard title="Thông tin">
            <Stack gap="sm">
                {children}
                <TextInput label="Tên sản phẩm" {...form.getInputProps('name')} />
                <SimpleGrid cols={2} spacing="sm">
                    <Autocomplete
                        label="Hãng"
                        data={options?.brands}
                        limit={VISIBLE_OPTION_COUNT}
                        {...form.getInputProps('brand')}
                    />
                    <TextInput label="Mã vạch" {...form.getInputProps('barcode')} />
                    <TextInput label="Đơn vị tính" {...form.getInputProps('unit')} />
                    <IntegerInput label="Thuế VAT" unit="%" {...form.getInputProps('vatRate')} />
                </SimpleGrid>
                <Textarea label="Mô tả" autosize minRows={2} {...form.getInputProps('description')} />
            </Stack>
        </SectionCard>
    );
}

function PriceSection({ form }: SectionProps): ReactElement {
    return (
        <SectionCard title="Giá bán" description="Đã gồm VAT. Hạng bỏ trống dùng giá của hạng thấp hơn liền kề.">
            <Stack gap="sm">
                <MoneyInput label="Giá lẻ" {...form.getInputProps('retailPrice')} />
                <SimpleGrid cols={{ base: 2, lg: 4 }} spacing="xs">
                    {DEALER_TIERS.map((tier) => (
                        <MoneyInput key={tier} label={`Giá ${tier}`} {...form.getInputProps(`tierPrices.${tier}`)} />
                    ))}
                </SimpleGrid>
            </Stack>
        </SectionCard>
    );
}

function FitmentSection({ form, options }: SectionProps): ReactElement {
    const codeOptions = options?.modelCodes.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
    const selectProps = { searchable: true, limit: VISIBLE_OPTION_COUNT, nothingFoundMessage: 'Không tìm thấy' };
    return (
        <SectionCard title="Lắp cho xe và mã thay thế">
            <Stack gap="sm">
                <MultiSelect
                    label="Dòng xe"
                    data={options?.modelLines}
                    {...selectProps}
                    {...form.getInputProps('modelLines')}
                />
                <MultiSelect
                    label="Mã xe"
                    description="Bỏ trống nếu lắp được mọi đời. Dòng xe của mỗi mã được tự thêm khi lưu."
                    data={codeOptions}
                    {...selectProps}
                    {...form.getInputProps('modelCodes')}
                />
                <TagsInput
                    label="Mã thay thế"
                    description="Gõ mã rồi nhấn Enter. Áp dụng cho mọi cửa hàng bán phụ tùng này."
                    {...form.getInputProps('substitutes')}
                />
            </Stack>
        </SectionCard>
    );
}

function InstallationSection({ form }: SectionProps): ReactElement {
    const rewardPoints = useApiQuery(settingsRoutes.getSettings, {}).data?.installRewardPoints ?? 0;
    const minPrice = getMinServiceablePrice(rewardPoints);
    const { isRetailServiceable, retailPrice } = form.values;
    return (
        <SectionCard title="Lắp đặt miễn phí">
            <Stack gap="sm">
                <Switch
                    label="Tặng phiếu lắp đặt cho khách lẻ"
                    {...form.getInputProps('isRetailServiceable', { type: 'checkbox' })}
                />
                {isRetailServiceable && retailPrice !== '' && retailPrice < minPrice && (
                    <Alert color="amber">
                        Giá lẻ dưới {formatMoney(minPrice)} mà mỗi phiếu thưởng {formatNumber(rewardPoints)} điểm, nên
                        sản phẩm dễ bị mua chỉ để lấy điểm.
                    </Alert>
                )}
            </Stack>
        </SectionCard>
    );
}

interface ListingFormFieldsProps {
    form: ListingForm;
    /** Absent for a new listing. */
    listing?: Listing;
    /** Fields above the name. */
    children?: ReactNode;
}

export function ListingFormFields({ form, listing, children }: ListingFormFieldsProps): ReactElement {
    const options = useApiQuery(catalogRoutes.getListingOptions, {}).data;
    const stockSummary =
        listing &&
        `Đang giữ ${formatNumber(listing.reserved)} · Có thể bán ${formatNumber(listing.onHand - listing.reserved)} · Đã bán ${formatNumber(listing.soldCount)}`;
    return (
        <Grid>
            <Grid.Col span="auto" miw={0}>
                <Stack>
                    <DetailsSection form={form} options={options}>
                        {children}
                    </DetailsSection>
                    <PriceSection form={form} />
                    <FitmentSection form={form} options={options} />
                </Stack>
            </Grid.Col>
            <Grid.Col span={4.3}>
                <Stack>
                    <SectionCard title="Kho">
                        <IntegerInput label="Tồn kho" description={stockSummary} {...form.getInputProps('onHand')} />
                    </SectionCard>
                    <ListingImagesInput
                        imageIds={form.values.imageIds}
                        onChange={form.getInputProps('imageIds').onChange}
                    />
                    <InstallationSection form={form} />
                </Stack>
            </Grid.Col>
        </Grid>
    );
}
