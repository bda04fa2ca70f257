export { businessHandlers } from './business.user.controller';
