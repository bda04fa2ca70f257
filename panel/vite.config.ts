import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiOrigin = `http://127.0.0.1:${process.env.PORT ?? 4000}`;

export default defineConfig({
    base: '/admin/',
    plugins: [react()],
    // Assets stay files, so that the Content-Security-Policy need not allow data: fonts.
    build: { assetsInlineLimit: 0, sourcemap: true },
    server: {
        host: '127.0.0.1',
        proxy: { '/api': { target: apiOrigin }, '/socket.io': { target: apiOrigin, ws: true } }
    }
});
