import type { PlatformSettings } from '@kho-zin/contract';
import { Button, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import {
    IoCallOutline,
    IoCheckmark,
    IoReceiptOutline,
    IoShieldCheckmarkOutline,
    IoTicketOutline
} from 'react-icons/io5';
import { Form, IntegerInput, PageHeader, ToneBadge } from '../../components';
import { SettingsGroup } from './SettingsGroup';
import { useSettingsForm } from './useSettingsForm';

type SettingsFormState = ReturnType<typeof useSettingsForm>;

function SettingsFields({ form }: { form: SettingsFormState }): ReactElement {
    return (
        <>
            <SettingsGroup
                icon={IoCallOutline}
                tone="brand"
                title="Tổng đài 24/7"
                description="Khách gọi số này từ Trang chủ, Tài khoản và chi tiết đơn hàng."
            >
                <TextInput
                    label="Số tổng đài"
                    type="tel"
                    placeholder="Chưa đặt"
                    description="Số di động, số cố định hoặc đầu số 1800, 1900."
                    {...form.getInputProps('hotline')}
                />
            </SettingsGroup>
            <SettingsGroup
                icon={IoReceiptOutline}
                tone="blue"
                title="Thuế giá trị gia tăng"
                description="Áp dụng cho sản phẩm không được khai thuế suất riêng."
            >
                <IntegerInput label="Thuế suất mặc định" unit="%" {...form.getInputProps('defaultVatRate')} />
            </SettingsGroup>
            <SettingsGroup
                icon={IoTicketOutline}
                tone="gold"
                title="Thưởng lắp đặt"
                description="Điểm mà đối tác nhận được khi xác nhận một phiếu lắp đặt miễn phí."
            >
                <IntegerInput
                    label="Điểm thưởng mỗi phiếu"
                    unit="điểm"
                    {...form.getInputProps('installRewardPoints')}
                />
            </SettingsGroup>
            <SettingsGroup
                icon={IoShieldCheckmarkOutline}
                tone="green"
                title="Chống gian lận phiếu"
                description="Giới hạn để ngăn việc dò mã và xác nhận khống phiếu lắp đặt."
            >
                <IntegerInput
                    label="Số lần nhập sai mã trong 24 giờ"
                    unit="lần"
                    description="Đến mức này, đối tác bị khóa nhập mã bằng tay nhưng vẫn quét được mã QR."
                    {...form.getInputProps('maxUnknownVoucherCodes')}
                />
                <IntegerInput
                    label="Số phiếu được nhận mỗi ngày"
                    unit="phiếu"
                    {...form.getInputProps('maxDailyRedemptions')}
                />
            </SettingsGroup>
        </>
    );
}

export function SettingsForm({ settings }: { settings: PlatformSettings }): ReactElement {
    const form = useSettingsForm(settings);
    const changeCount = Object.keys(settings).filter((name) => form.isDirty(name)).length;
    return (
        <Form form={form}>
            <PageHeader
                breadcrumbs={[{ label: 'Hệ thống' }]}
                title="Cài đặt"
                status={changeCount > 0 && <ToneBadge tone="amber">{changeCount} thay đổi chưa lưu</ToneBadge>}
                actions={
                    <>
                        {changeCount > 0 && (
                            <Button variant="outline" onClick={form.reset}>
                                Hoàn tác
                            </Button>
                        )}
                        <Button
                            type="submit"
                            leftSection={<IoCheckmark />}
                            loading={form.submitting}
                            disabled={changeCount === 0}
                        >
                            Lưu cài đặt
                        </Button>
                    </>
                }
            />
            <SettingsFields form={form} />
        </Form>
    );
}
