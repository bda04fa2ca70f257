import { diagramAdminRoutes, type DiagramDraft } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import {
    IoCheckmark,
    IoCloudUploadOutline,
    IoCopyOutline,
    IoCreateOutline,
    IoPhonePortraitOutline
} from 'react-icons/io5';
import { confirmAction, PageHeader, RowMenu, ToneBadge } from '../../../components';
import { useApiMutation } from '../../../hooks';
import { DiagramHeadingModal, NewDiagramModal } from '../DiagramModals';
import { DiagramStatusBadge } from '../DiagramStatusBadge';
import { useUnpublishAction } from '../useUnpublishAction';
import { PreviewModal } from './PreviewModal';
import { PublishSummary } from './PublishSummary';
import type { DiagramEditorState } from './useDiagramEditor';

interface EditorHeaderProps {
    draft: DiagramDraft;
    /** The version that the editor shows, which is behind `draft.version` after another admin's save. */
    version: number;
    editor: DiagramEditorState;
    isSaving: boolean;
    onSave: () => void;
}

/** Saves while there are unsaved changes, and then publishes. */
function PrimaryButton({ draft, version, editor, isSaving, onSave }: EditorHeaderProps): ReactElement {
    const publish = useApiMutation(diagramAdminRoutes.publishDiagram, {
        invalidates: [diagramAdminRoutes.getDiagramDraft],
        successMessage: 'Đã xuất bản sơ đồ'
    });
    const isDirty = editor.unsavedChangeCount > 0;
    if (isDirty || draft.status === 'published') {
        return (
            <Button leftSection={<IoCheckmark size={18} />} disabled={!isDirty} loading={isSaving} onClick={onSave}>
                Lưu sơ đồ
            </Button>
        );
    }
    const confirmPublication = (): void =>
        confirmAction({
            title: 'Xuất bản sơ đồ?',
            message: <PublishSummary content={editor.document} />,
            confirmLabel: 'Xuất bản',
            onConfirm: () =>
                publish.mutateAsync({ params: { id: draft.id }, body: { version, acceptsMismatches: true } })
        });
    return (
        <Button
            leftSection={<IoCloudUploadOutline size={18} />}
            disabled={!editor.document.image}
            onClick={confirmPublication}
        >
            Xuất bản
        </Button>
    );
}

export function EditorHeader(props: EditorHeaderProps): ReactElement {
    const { draft, editor } = props;
    const { document, unsavedChangeCount } = editor;
    const [openModal, setOpenModal] = useState<'preview' | 'heading' | 'copy'>();
    const getUnpublishAction = useUnpublishAction();
    const closeModal = (): void => setOpenModal(undefined);
    return (
        <>
            <PageHeader
                breadcrumbs={[
                    { label: 'Sơ đồ phụ tùng', to: '/diagrams' },
                    { label: draft.modelName },
                    { label: draft.modelCode, to: `/diagrams?modelCode=${encodeURIComponent(draft.modelCode)}` }
                ]}
                title={`${document.groupCode} · ${document.name}`}
                status={
                    unsavedChangeCount > 0 ? (
                        <ToneBadge tone="amber">{unsavedChangeCount} thay đổi chưa lưu</ToneBadge>
                    ) : (
                        <DiagramStatusBadge status={draft.status} />
                    )
                }
                actions={
                    <>
                        <RowMenu
                            rowName={document.name}
                            actions={[
                                {
                                    label: 'Đổi tên, mã nhóm',
                                    icon: IoCreateOutline,
                                    onClick: () => setOpenModal('heading')
                                },
                                unsavedChangeCount === 0 && {
                                    label: 'Sao chép sang mã xe khác',
                                    icon: IoCopyOutline,
                                    onClick: () => setOpenModal('copy')
                                },
                                getUnpublishAction(draft)
                            ]}
                        />
                        <Button
                            variant="outline"
                            leftSection={<IoPhonePortraitOutline size={18} />}
                            disabled={!document.image}
                            onClick={() => setOpenModal('preview')}
                        >
                            Xem trước
                        </Button>
                        <PrimaryButton {...props} />
                    </>
                }
            />
            {openModal === 'preview' && (
                <PreviewModal
                    document={document}
                    modelLabel={`${draft.modelName} · ${draft.modelCode}`}
                    onClose={closeModal}
                />
            )}
            {openModal === 'heading' && (
                <DiagramHeadingModal
                    heading={document}
                    onChange={(heading) => editor.edit(() => heading)}
                    onClose={closeModal}
                />
            )}
            {openModal === 'copy' && <NewDiagramModal source={draft} onClose={closeModal} />}
        </>
    );
}
