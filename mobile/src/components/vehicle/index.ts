export * from './BikeImage';
export * from './ModelLineTile';
export * from './MyBikeCard';
export * from './PartDiagramsRow';
export * from './PartFitment';
