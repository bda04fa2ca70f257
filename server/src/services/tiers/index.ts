export * from './tier-notifications';
export * from './tiers.service';
