import type { RouteHandler } from '../route-handler';
import { diagramAdminHandlers } from './diagrams.admin.controller';
import { diagramViewerHandlers } from './diagrams.controller';
import { referenceHandlers } from './reference.controller';
import { vehicleAdminHandlers } from './vehicles.admin.controller';
import { vehicleHandlers } from './vehicles.controller';

export const diagramsHandlers: RouteHandler[] = [
    ...vehicleHandlers,
    ...vehicleAdminHandlers,
    ...diagramViewerHandlers,
    ...diagramAdminHandlers,
    ...referenceHandlers
];
