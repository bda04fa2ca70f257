import path from 'node:path';
import express, { type Router } from 'express';

export function createPanelRouter(panelDirectory: string): Router {
    return express
        .Router()
        .use(
            '/assets',
            express.static(path.join(panelDirectory, 'assets'), { immutable: true, maxAge: '1y', fallthrough: false })
        )
        .use(express.static(panelDirectory))
        .get('/{*pagePath}', (_request, response) => response.sendFile('index.html', { root: panelDirectory }));
}
