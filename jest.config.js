const sharedOptions = {
    extensionsToTreatAsEsm: ['.ts'],
    transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] }
};

export default {
    // Each server test file opens its own connection pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    workerIdleMemoryLimit: '800MB',
    testTimeout: 60_000,
    projects: [
        { ...sharedOptions, displayName: 'contract', roots: ['<rootDir>/contract/test'] },
        {
            ...sharedOptions,
            displayName: 'server',
            roots: ['<rootDir>/server/test'],
            globalSetup: '<rootDir>/server/test/support/global-setup.js',
            globalTeardown: '<rootDir>/server/test/support/global-teardown.js'
        }
    ]
};
