import { defineRoute } from '../core';
import { platformSettingsSchema, publicSettingsSchema } from './settings.schemas';

export const settingsRoutes = {
    getPublicSettings: defineRoute({
        method: 'GET',
        path: '/settings',
        summary: 'Get the settings that the app shows',
        access: 'public',
        ignoresToken: true,
        response: publicSettingsSchema
    }),
    getSettings: defineRoute({
        method: 'GET',
        path: '/admin/settings',
        summary: 'Get all platform settings',
        access: 'admin',
        response: platformSettingsSchema
    }),
    updateSettings: defineRoute({
        method: 'PATCH',
        path: '/admin/settings',
        summary: 'Change the given platform settings',
        access: 'admin',
        body: platformSettingsSchema.partial(),
        response: platformSettingsSchema
    })
};
