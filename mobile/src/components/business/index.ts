export * from './TierProgressBar';
