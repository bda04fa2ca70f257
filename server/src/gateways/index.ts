export * from './clock';
export * from './file-storage';
export * from './mail';
export * from './sms';
