export * from './settings.service';
