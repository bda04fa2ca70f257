export * from './businessGroups';
export * from './HomeShortcuts';
export * from './HomeTierCard';
export * from './TierProgressBar';
