import { lazy } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { SessionGate } from '../layout/SessionGate';
import { CrashPage } from '../pages/errors/CrashPage';
import { NotFoundPage } from '../pages/errors/NotFoundPage';
import type { PanelRoute } from './panel-area';
import { PANEL_ROUTES } from './registry';

function createRouteObject({ path, load, children }: PanelRoute): RouteObject {
    const page = { ErrorBoundary: CrashPage, Component: lazy(load) };
    const isIndex = path === '' || path === '/';
    return isIndex ? { ...page, index: true } : { ...page, path, children: children?.map(createRouteObject) };
}

export const router = createBrowserRouter(
    [
        {
            path: '/',
            Component: SessionGate,
            ErrorBoundary: CrashPage,
            children: [...PANEL_ROUTES.map(createRouteObject), { path: '*', Component: NotFoundPage }]
        }
    ],
    { basename: import.meta.env.BASE_URL }
);
