import { businessRoutes } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPreview } from '../../components/orderList/ListPreview';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';
import { keepOrderListRemainder, useOrderListDraftStore } from '../../stores/orderListDraftStore';

/** Socket events keep an open preview's prices and stock current; a closed one is not worth keeping. */
const PREVIEW_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

export function TextListPreviewScreen(): ReactNode {
    const { t } = useTranslation('business');
    // Read once, because adding to the cart rewrites the draft while this screen is still closing.
    const [text] = useState(useOrderListDraftStore.getState().text);
    const query = useApiQuery(businessRoutes.previewOrderList, { body: { text } }, PREVIEW_QUERY_OPTIONS);
    return <ListPreview query={query} title={t('preview.title')} onAdded={keepOrderListRemainder} />;
}

export function FileListPreviewScreen({ route: { params: file } }: ScreenProps<'FileListPreview'>): ReactNode {
    const { t } = useTranslation('business');
    const query = useApiQuery(businessRoutes.previewOrderListFile, { file }, PREVIEW_QUERY_OPTIONS);
    return <ListPreview query={query} title={t('preview.title')} subtitle={file.name} />;
}

export function ReorderPreview({ orderId }: { orderId: string }): ReactNode {
    const { t } = useTranslation('business');
    const query = useApiQuery(businessRoutes.previewReorder, { params: { id: orderId } }, PREVIEW_QUERY_OPTIONS);
    return <ListPreview query={query} title={t('preview.reorderTitle')} subtitle={t('preview.reorderSubtitle')} />;
}
