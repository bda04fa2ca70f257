import { diagramAdminRoutes, type DiagramDraftSummary } from '@kho-zin/contract';
import type { ComponentProps } from 'react';
import { IoEyeOffOutline } from 'react-icons/io5';
import { confirmAction, type RowMenu } from '../../components';
import { useApiMutation } from '../../hooks';

type RowAction = ComponentProps<typeof RowMenu>['actions'][number];

export function useUnpublishAction(): (diagram: DiagramDraftSummary) => RowAction {
    const unpublish = useApiMutation(diagramAdminRoutes.unpublishDiagram, {
        invalidates: [diagramAdminRoutes.listDiagramDrafts, diagramAdminRoutes.getDiagramDraft],
        successMessage: 'Đã gỡ sơ đồ khỏi ứng dụng'
    });
    return ({ id, name, status }) =>
        status !== 'draft' && {
            label: 'Gỡ khỏi ứng dụng',
            icon: IoEyeOffOutline,
            onClick: () =>
                confirmAction({
                    title: `Gỡ “${name}”?`,
                    message: 'Khách sẽ không mở được sơ đồ này nữa. Bản nháp vẫn được giữ để xuất bản lại.',
                    confirmLabel: 'Gỡ sơ đồ',
                    isDestructive: true,
                    onConfirm: () => unpublish.mutateAsync({ params: { id } })
                })
        };
}
