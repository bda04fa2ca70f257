// Fails when a production bundle contains development code or a test login. Run it after both production builds.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORIES = [
    'server/dist',
    'panel/dist',
    'mobile/dist/_expo/static/js/android',
    'mobile/dist/_expo/static/js/ios'
];
const DEVELOPMENT_SOURCE = /(^|\/)(dev|test|bench)\//;

const accounts = JSON.parse(readFileSync('dev/accounts.json', 'utf8'));
const forbiddenStrings = [...new Set(Object.values(accounts).flatMap(({ login, password }) => [login, password]))];

/** Returns the project's own modules that a source map lists. */
function listProjectSources(sourceMapPath) {
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return sources.filter((source) => !source.includes('node_modules/'));
}

function findViolations(directory) {
    const filePaths = readdirSync(directory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(entry.parentPath, entry.name));
    const sources = filePaths.filter((filePath) => filePath.endsWith('.map')).flatMap(listProjectSources);
    console.log(`${directory}: ${filePaths.length} files built from ${sources.length} project modules`);

    if (sources.length === 0) return [`${directory} has no source map to check.`];
    return [
        ...sources
            .filter((source) => DEVELOPMENT_SOURCE.test(source))
            .map((source) => `${directory} bundles ${source}.`),
        ...filePaths.flatMap((filePath) => {
            const content = readFileSync(filePath);
            return forbiddenStrings
                .filter((text) => content.includes(text))
                .map((text) => `${filePath} contains "${text}".`);
        })
    ];
}

const violations = BUNDLE_DIRECTORIES.flatMap(findViolations);
console.log(violations.join('\n') || 'No bundle contains development code or a test login.');
process.exitCode = violations.length > 0 ? 1 : 0;
