import { formatNumber, getTierPrice, TIERS, type PriceChangePreview } from '@kho-zin/contract';
import { Group, Table, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { TextCell, ToneBadge } from '../../components';

function SampleRow({ sku, name, before, after, isValid }: PriceChangePreview['samples'][number]): ReactElement {
    return (
        <Table.Tr>
            <Table.Td>
                <TextCell title={name} subtitle={isValid ? sku : `${sku} · Giữ giá cũ`} />
            </Table.Td>
            {TIERS.map((tier) => (
                <Table.Td key={tier} ta="right">
                    <Text fw={600} c={isValid ? undefined : 'red'}>
                        {formatNumber(getTierPrice(after, tier))}
                    </Text>
                    {getTierPrice(before, tier) !== getTierPrice(after, tier) && (
                        <Text size="xs" c="dimmed" td="line-through">
                            {formatNumber(getTierPrice(before, tier))}
                        </Text>
                    )}
                </Table.Td>
            ))}
        </Table.Tr>
    );
}

export function PriceChangePreviewTable({
    changedCount,
    unchangedCount,
    invalidCount,
    reviewCount,
    samples
}: PriceChangePreview): ReactElement {
    return (
        <>
            <Group gap="xs">
                <ToneBadge tone="green">{formatNumber(changedCount)} đổi giá</ToneBadge>
                {unchangedCount > 0 && <ToneBadge tone="neutral">{formatNumber(unchangedCount)} không đổi</ToneBadge>}
                {invalidCount > 0 && (
                    <ToneBadge tone="red">{formatNumber(invalidCount)} bỏ qua vì giá mới không hợp lệ</ToneBadge>
                )}
                {reviewCount > 0 && (
                    <ToneBadge tone="amber">{formatNumber(reviewCount)} phải xét lại lắp đặt miễn phí</ToneBadge>
                )}
            </Group>
            {samples.length > 0 && (
                <Table.ScrollContainer minWidth={0} maxHeight={260}>
                    <Table stickyHeader>
                        <Table.Thead>
                            <Table.Tr>
                                <Table.Th>
                                    {samples.length < changedCount + invalidCount
                                        ? `${samples.length} sản phẩm đầu tiên`
                                        : 'Sản phẩm'}
                                </Table.Th>
                                {TIERS.map((tier) => (
                                    <Table.Th key={tier} ta="right">
                                        {tier === 'RETAIL' ? 'Giá lẻ' : tier}
                                    </Table.Th>
                                ))}
                            </Table.Tr>
                        </Table.Thead>
                        <Table.Tbody>
                            {samples.map((sample) => (
                                <SampleRow key={sample.sku} {...sample} />
                            ))}
                        </Table.Tbody>
                    </Table>
                </Table.ScrollContainer>
            )}
        </>
    );
}
