export * from './adjustment.service';
export * from './ledger.service';
export { getPointsBalance } from './points.repository';
