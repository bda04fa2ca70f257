import {
    diagramAdminRoutes,
    formatMoney,
    formatNumber,
    getPublishableContent,
    type DiagramRow
} from '@kho-zin/contract';
import { Box, Divider, Modal, ScrollArea, Skeleton, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { QueryView, Thumbnail } from '../../../components';
import { useApiQuery } from '../../../hooks';
import type { DiagramDocument } from './diagram-document';
import classes from './editor.module.css';

function describeAvailability({ offer, substitute }: DiagramRow): string {
    if (offer?.stock) return `Còn ${formatNumber(offer.stock)}`;
    if (substitute) return 'Có mã thay thế';
    return offer ? 'Hết hàng' : 'Chưa có nơi bán';
}

function PreviewRow({ row }: { row: DiagramRow }): ReactElement {
    return (
        <Box className={classes.listItem} h={60}>
            <span className={classes.number}>{row.no}</span>
            <Thumbnail imageUrl={(row.offer ?? row.substitute)?.imageUrl} />
            <Box flex={1} miw={0}>
                <Text fw={600} truncate>
                    {row.name}
                </Text>
                <Text size="xs" c="dimmed" truncate>
                    {[row.partNo, row.note].filter(Boolean).join(' · ')}
                </Text>
            </Box>
            <Box ta="right">
                {row.offer && (
                    <Text fw={800} c="brand">
                        {formatMoney(row.offer.price)}
                    </Text>
                )}
                <Text size="xs" fw={600} c={row.offer?.stock ? 'green' : 'amber'}>
                    {describeAvailability(row)}
                </Text>
            </Box>
        </Box>
    );
}

interface PreviewModalProps {
    document: DiagramDocument;
    modelLabel: string;
    onClose: () => void;
}

/** Shows what publishing the document would show, at a phone's width and at retail prices. */
export function PreviewModal({ document, modelLabel, onClose }: PreviewModalProps): ReactElement {
    const { spots, rows } = getPublishableContent(document);
    const preview = useApiQuery(diagramAdminRoutes.previewPartsList, { body: { rows } });
    return (
        <Modal opened title="Xem trước trên điện thoại" size={440} onClose={onClose}>
            <div className={classes.phone}>
                <Box py="xs" ta="center">
                    <Text fz={18} fw={800}>
                        {document.name}
                    </Text>
                    <Text size="xs" c="dimmed">
                        {modelLabel}
                    </Text>
                </Box>
                <Divider />
                <div className={classes.stage}>
                    <img src={document.image?.url} alt="Hình sơ đồ" />
                    {spots.map(({ no, x, y }, index) => (
                        <span
                            key={index}
                            className={classes.marker}
                            style={{ left: `${x * 100}%`, top: `${y * 100}%` }}
                        >
                            {no}
                        </span>
                    ))}
                </div>
                <Divider />
                <ScrollArea h={330} scrollbars="y" styles={{ content: { display: 'block' } }}>
                    <QueryView query={preview} skeleton={<Skeleton h={330} radius={0} />}>
                        {(data) => data.rows.map((row, index) => <PreviewRow key={index} row={row} />)}
                    </QueryView>
                </ScrollArea>
            </div>
        </Modal>
    );
}
