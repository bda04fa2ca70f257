export * from './settings.service';
export * from './test-mail.service';
