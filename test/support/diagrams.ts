import { diagramRoutes } from '@kho-zin/contract';
import type { ApiClient } from '../../server/test/support/api-client';

/** The sample Air Blade 125's driven pulley, unless another group code is given. */
export async function findSampleDiagram(client: ApiClient, groupCode = 'E-12') {
    const { items } = await client.call(diagramRoutes.listDiagrams, { query: { modelCode: 'K66' } });
    const { id } = items.find((diagram) => diagram.groupCode === groupCode)!;
    return client.call(diagramRoutes.getDiagram, { params: { id } });
}
