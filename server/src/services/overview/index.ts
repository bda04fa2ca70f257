export { mergePlatformTotals } from './overview.repository';
export * from './overview.service';
