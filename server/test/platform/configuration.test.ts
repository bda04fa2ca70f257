import { productionEnvironmentSchema, readEnvironment } from '../../src/config';

const validVariables = {
    DATABASE_URL: 'postgres://localhost/kho_zin',
    TOKEN_SECRET: 'q7Vd0mXr2LwZ8uKs4NfB9yTg1HcJ6pEa',
    TRUSTED_PROXIES: 'loopback, 127.0.0.0/8',
    SMTP_URL: 'smtp://localhost:2525',
    MAIL_FROM: 'Kho Zin <no-reply@example.test>'
};

test('valid settings are parsed, with defaults', () => {
    expect(readEnvironment(productionEnvironmentSchema, validVariables)).toMatchObject({
        PORT: 4000,
        RATE_LIMIT_FACTOR: 1,
        TRUSTED_PROXIES: ['loopback', '127.0.0.0/8']
    });
});

test.each(Object.keys(validVariables))('%s is required', (name) => {
    expect(() => readEnvironment(productionEnvironmentSchema, { ...validVariables, [name]: '' })).toThrow(
        `${name}: is required`
    );
});

test.each([
    ['TOKEN_SECRET', 'q7Vd0mXr2LwZ8uKs'],
    ['TOKEN_SECRET', 'ab'.repeat(32)],
    ['TOKEN_SECRET', 'kho-zin-development-token-secret'],
    ['TRUSTED_PROXIES', 'true'],
    ['SMS_GATEWAY_URL', 'http://localhost/sms']
])('%s=%s is refused', (name, value) => {
    expect(() => readEnvironment(productionEnvironmentSchema, { ...validVariables, [name]: value })).toThrow(name);
});
