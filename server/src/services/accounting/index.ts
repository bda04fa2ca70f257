export * from './accounting-export.service';
