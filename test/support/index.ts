export { expect } from '@playwright/test';
export { getCredentials } from './accounts';
export { captureScreen } from './capture-screen';
export { test } from './fixtures';
export { decodeQrCode } from './qr-code';
export { getField, submitSignIn } from './forms';
