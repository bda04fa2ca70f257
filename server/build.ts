import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

/** These have native code or read their own files, so they load from node_modules. */
const EXTERNAL_PACKAGES = ['@node-rs/argon2', 'exceljs', 'pdfjs-dist', 'pdfkit', 'sharp', 'swagger-ui-express'];

await rm('dist', { recursive: true, force: true });

// V8 keeps the text of every loaded module, so a compact bundle takes less memory and starts sooner.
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
    // Identifiers are kept, so that logged stack frames name their functions.
    minifyWhitespace: true,
    minifySyntax: true,
    legalComments: 'external',
    sourcemap: true,
    external: EXTERNAL_PACKAGES,
    // Bundled CommonJS packages load Node's own modules through `require`, which an ES module lacks.
    banner: {
        js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);"
    },
    logLevel: 'info'
});
