import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

await rm('dist', { recursive: true, force: true });

// The contract is TypeScript source, so it is bundled; every other dependency loads from node_modules.
await build({
    entryPoints: {
        main: 'src/main.ts',
        cli: 'src/cli/main.ts',
        'pdf-rendering.worker': 'src/services/documents/pdf-rendering.worker.js'
    },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@kho-zin/contract'),
    logLevel: 'info'
});
