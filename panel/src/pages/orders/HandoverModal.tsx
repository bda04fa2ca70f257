import { MAX_PDF_BYTES, orderRoutes, type Batch } from '@kho-zin/contract';
import { Button, Modal, SimpleGrid, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoPrintOutline } from 'react-icons/io5';
import { FileDropArea, ProtectedImage, QueryView } from '../../components';
import { useApiQuery, useDownload } from '../../hooks';
import { useOrderMutation } from './useOrderMutation';

function HandoverPages({ batchId }: { batchId: string }): ReactElement {
    const handover = useApiQuery(orderRoutes.getHandover, { params: { id: batchId } });
    return (
        <QueryView query={handover}>
            {({ pages }) => (
                <SimpleGrid cols={Math.min(pages.length, 3)}>
                    {pages.map(({ url }, index) => (
                        <ProtectedImage key={url} url={url} alt={`Trang ${index + 1}`} height={320} />
                    ))}
                </SimpleGrid>
            )}
        </QueryView>
    );
}

export function HandoverModal({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactElement {
    const attachHandover = useOrderMutation(orderRoutes.attachHandover, 'Đã đính kèm biên bản');
    const { download, isDownloading } = useDownload(orderRoutes.printHandoverForm);
    const params = { id: batch.id };
    return (
        <Modal opened size="xl" title={`Biên bản bàn giao đợt ${batch.number}`} onClose={onClose}>
            <Stack>
                {batch.handoverUrl && <HandoverPages batchId={batch.id} />}
                {batch.actions.includes('attach_handover') && (
                    <FileDropArea
                        title={batch.handoverUrl ? 'Thay bằng tệp khác' : 'Đính kèm biên bản đã ký'}
                        extensions={['.pdf', '.jpg', '.jpeg', '.png']}
                        maxBytes={MAX_PDF_BYTES}
                        uploadPercent={attachHandover.isPending ? attachHandover.uploadPercent : undefined}
                        onFile={(file) => attachHandover.mutate({ params, file })}
                    />
                )}
                {batch.actions.includes('print_handover') && (
                    <Button
                        variant="default"
                        leftSection={<IoPrintOutline />}
                        loading={isDownloading}
                        onClick={() => download({ params })}
                    >
                        Tải biên bản điền sẵn để in
                    </Button>
                )}
            </Stack>
        </Modal>
    );
}
