export * from './home.service';
