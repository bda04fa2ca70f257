export { importsHandlers } from './imports.admin.controller';
