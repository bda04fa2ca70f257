export { findConsultants } from './consultants.repository';
export * from './consultants.service';
