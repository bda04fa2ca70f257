import { pagedDocumentSchema, type PagedDocument } from '@kho-zin/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';

export function usePagedDocument(documentUrl: string): UseQueryResult<PagedDocument> {
    const { api } = useServices();
    return useQuery({
        queryKey: ['pagedDocument', documentUrl],
        queryFn: ({ signal }) => api.fetchJson(documentUrl, pagedDocumentSchema, signal),
        // Staff can replace the document behind a URL.
        gcTime: 0
    });
}
