export * from './applications.service';
export * from './listing.service';
export { lockPartner, publishPartnerChange, type LockedPartner } from './partner-changes';
export * from './partner-erasure.service';
export * from './partner-status.service';
export { countPartnerQueues, findCertifiedPartners, findManagedPartners } from './partner-views.repository';
export { addToInstallationCount } from './partners.repository';
export { readPartnerPhoto, uploadPartnerPhoto } from './photos.service';
export * from './team.service';
