import { diagramAdminRoutes, type DiagramDraft } from '@kho-zin/contract';
import { Alert, Button, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { QueryView } from '../../../components';
import { useApiMutation, useApiQuery, useUnsavedChangesGuard } from '../../../hooks';
import { CalloutInspector } from './CalloutInspector';
import { CalloutList } from './CalloutList';
import { createDocument } from './diagram-document';
import { DrawingCard } from './DrawingCard';
import classes from './editor.module.css';
import { EditorHeader } from './EditorHeader';
import { PartsListModal } from './PartsListModal';
import { useDiagramEditor } from './useDiagramEditor';

function EditorNotice({ message, children }: { message: string; children: ReactNode }): ReactElement {
    return (
        <Alert color="amber" py="xs" flex="none">
            <Group gap="xs">
                <Text flex={1} fw={600} c="amber">
                    {message}
                </Text>
                {children}
            </Group>
        </Alert>
    );
}

function DiagramEditor({ draft }: { draft: DiagramDraft }): ReactElement {
    const editor = useDiagramEditor(createDocument(draft));
    const [version, setVersion] = useState(draft.version);
    const [isPastingList, setIsPastingList] = useState(false);
    const { document } = editor;
    const isDirty = editor.unsavedChangeCount > 0;
    const save = useApiMutation(diagramAdminRoutes.saveDiagramDraft, {
        invalidates: [diagramAdminRoutes.getDiagramDraft],
        successMessage: 'Đã lưu bản nháp. Bấm Xuất bản để khách thấy.'
    });

    function saveDocument(): void {
        if (!isDirty || save.isPending) return;
        const { image, needsReview, ...content } = document;
        const body = { ...content, version, imageId: image?.id ?? null, isReviewed: !needsReview };
        const onSuccess = (savedDraft: DiagramDraft): void => {
            setVersion(savedDraft.version);
            editor.markSaved(document);
        };
        save.mutate({ params: { id: draft.id }, body }, { onSuccess });
    }

    function resolveConflict(applyLatest: typeof editor.load): void {
        applyLatest(createDocument(draft));
        setVersion(draft.version);
    }

    useUnsavedChangesGuard(isDirty);
    useHotkeys([
        ['mod+Z', () => editor.undo?.()],
        ['mod+shift+Z', () => editor.redo?.()],
        ['mod+Y', () => editor.redo?.()]
    ]);
    // No ignored tags: saving also works from inside a field.
    useHotkeys([['mod+S', saveDocument]], []);

    return (
        <div className={classes.page}>
            <EditorHeader
                draft={draft}
                version={version}
                editor={editor}
                isSaving={save.isPending}
                onSave={saveDocument}
            />
            {draft.version > version && !save.isPending && (
                <EditorNotice message="Người khác vừa lưu sơ đồ này.">
                    <Button size="xs" variant="default" onClick={() => resolveConflict(editor.markSaved)}>
                        Giữ bản của tôi
                    </Button>
                    <Button size="xs" onClick={() => resolveConflict(editor.load)}>
                        Mở bản mới
                    </Button>
                </EditorNotice>
            )}
            {document.needsReview && (
                <EditorNotice message="Ảnh vừa được thay. Hãy kiểm tra từng số còn chỉ đúng phụ tùng trước khi xuất bản.">
                    <Button size="xs" onClick={() => editor.edit(() => ({ needsReview: false }))}>
                        Đã kiểm tra xong
                    </Button>
                </EditorNotice>
            )}
            <div className={classes.workspace}>
                <DrawingCard editor={editor} onPasteList={() => setIsPastingList(true)} />
                <CalloutInspector editor={editor} />
                <CalloutList editor={editor} onPasteList={() => setIsPastingList(true)} />
            </div>
            <PartsListModal editor={editor} isOpen={isPastingList} onClose={() => setIsPastingList(false)} />
        </div>
    );
}

export default function DiagramEditorPage(): ReactElement {
    const { id = '' } = useParams();
    const query = useApiQuery(diagramAdminRoutes.getDiagramDraft, { params: { id } });
    return <QueryView query={query}>{(draft) => <DiagramEditor key={draft.id} draft={draft} />}</QueryView>;
}
