export * from './deletion.service';
export * from './devices.repository';
export * from './profile.service';
