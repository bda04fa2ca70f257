export { listAuditEntries } from './audit.repository';
export * from './audit.service';
