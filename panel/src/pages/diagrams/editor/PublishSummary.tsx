import {
    findDiagramMismatches,
    getPublishableContent,
    type DiagramContent,
    type DiagramMismatches
} from '@kho-zin/contract';
import { Alert, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

const MISMATCH_TEXTS: { kind: keyof DiagramMismatches; title: string; effect: string }[] = [
    { kind: 'calloutsWithoutRow', title: 'Số trên hình chưa có phụ tùng', effect: 'Các số này sẽ được ẩn khỏi hình.' },
    {
        kind: 'rowsWithoutCallout',
        title: 'Phụ tùng chưa có số trên hình',
        effect: 'Khách chỉ thấy các dòng này trong danh sách.'
    },
    { kind: 'incompleteRows', title: 'Dòng thiếu mã hoặc tên', effect: 'Các dòng này sẽ không được xuất bản.' }
];

export function PublishSummary({ content }: { content: DiagramContent }): ReactElement {
    const mismatches = findDiagramMismatches(content);
    const warnings = MISMATCH_TEXTS.filter(({ kind }) => mismatches[kind].length > 0);
    return (
        <Stack gap="sm">
            <Text>
                Khách sẽ thấy ngay sơ đồ này trong ứng dụng, với {getPublishableContent(content).rows.length} dòng phụ
                tùng.
            </Text>
            {warnings.map(({ kind, title, effect }) => (
                <Alert key={kind} color="amber" title={`${title}: ${mismatches[kind].join(', ')}`}>
                    {effect}
                </Alert>
            ))}
            {warnings.length === 0 && <Alert color="green">Mọi số trên hình đều khớp với danh sách.</Alert>}
        </Stack>
    );
}
