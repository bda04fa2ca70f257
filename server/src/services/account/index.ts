export * from './devices.repository';
export * from './profile.service';
