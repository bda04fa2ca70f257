export * from './files.service';
export * from './image-encoding';
