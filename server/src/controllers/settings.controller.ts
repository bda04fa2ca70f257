import { settingsRoutes } from '@kho-zin/contract';
import { getPublicSettings, getSettings, updateSettings } from '../services/settings';
import { handleRoute } from './route-handler';

export const settingsHandlers = [
    handleRoute(settingsRoutes.getPublicSettings, ({ context }) => getPublicSettings(context)),
    handleRoute(settingsRoutes.getSettings, ({ context }) => getSettings(context)),
    handleRoute(settingsRoutes.updateSettings, ({ context, actor, body }) => updateSettings(context, actor, body))
];
