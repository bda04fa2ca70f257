import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const PRODUCT_BOUNDARY = {
    regex: '(\\.\\./(dev|test|bench|server|mobile|panel|contract)/)|^@kho-zin/(?!contract)',
    message: 'Product code imports @kho-zin/contract only: no other workspace, no dev/ and no tests.'
};
const NO_TRANSPORT = {
    regex: '^(express|socket\\.io)$|\\.\\./(routes|controllers|middleware|realtime|cli)/',
    message: 'Services do not depend on HTTP, sockets or the CLI.'
};
const AREA_INDEX_ONLY = {
    regex: '^\\.\\./[a-z-]+/.',
    message: 'Import another service area through its index.ts.'
};
const SERVICE_INDEX_ONLY = {
    regex: '/services/[a-z-]+/.',
    message: 'Import a service area through its index.ts.'
};
const NO_DIRECT_IO = {
    regex: '\\.\\./(services|gateways)/|^(axios|socket\\.io-client)$',
    allowTypeImports: true,
    message: 'Screens and components reach services and gateways through hooks.'
};
const NO_VIEW_LAYER = {
    regex: '\\.\\./(screens|pages|components|hooks)/',
    message: 'Services and gateways do not depend on the view layer.'
};

function restrictImports(files, patterns) {
    return {
        files,
        rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [PRODUCT_BOUNDARY, ...patterns] }] }
    };
}

export default defineConfig(
    globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.data/', 'test-results/', 'playwright-report/']),
    js.configs.recommended,
    tseslint.configs.strict,
    {
        languageOptions: { globals: globals.node },
        rules: {
            eqeqeq: 'error',
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }]
        }
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['**/test/**'],
        rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' }
    },
    {
        files: ['**/test/**'],
        languageOptions: { globals: globals.jest },
        rules: { '@typescript-eslint/no-non-null-assertion': 'off' }
    },
    {
        files: ['mobile/**/*.js', 'dev/mobile/*.js'],
        languageOptions: { sourceType: 'commonjs' },
        rules: { '@typescript-eslint/no-require-imports': 'off' }
    },
    {
        files: ['{mobile,panel,dev/mobile}/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
    },
    restrictImports(['{contract,server,mobile,panel}/src/**/*.{ts,tsx}', 'mobile/index.ts'], []),
    restrictImports(['server/src/{routes,controllers,middleware,realtime,jobs,cli}/**/*.ts'], [SERVICE_INDEX_ONLY]),
    restrictImports(['server/src/services/**/*.ts'], [NO_TRANSPORT]),
    restrictImports(['server/src/services/*/*.ts'], [NO_TRANSPORT, AREA_INDEX_ONLY]),
    restrictImports(['{mobile,panel}/src/{screens,pages,components}/**/*.{ts,tsx}'], [NO_DIRECT_IO]),
    restrictImports(['{mobile,panel}/src/{services,gateways}/**/*.{ts,tsx}'], [NO_VIEW_LAYER]),
    {
        files: ['server/src/**/*.ts'],
        ignores: ['server/src/config/**'],
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts'],
            'import-x/resolver-next': [createTypeScriptImportResolver()]
        },
        rules: {
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'no-restricted-properties': [
                'error',
                { object: 'process', property: 'env', message: 'Only config/ reads the environment.' }
            ]
        }
    },
    {
        files: ['server/src/**/*.ts'],
        ignores: ['server/src/db/**', '**/*.repository.ts'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'CallExpression[callee.property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]',
                    message: 'Kysely queries belong in a *.repository.ts file.'
                }
            ]
        }
    },
    {
        files: ['{mobile,panel}/src/**/*.{ts,tsx}'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
                    message: 'Colors come from the design tokens in @kho-zin/contract.'
                }
            ]
        }
    }
);
