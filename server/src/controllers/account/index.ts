import { addressHandlers } from './addresses.user.controller';
import { deletionHandlers } from './deletion.user.controller';
import { profileHandlers } from './profile.user.controller';

export const accountHandlers = [...profileHandlers, ...addressHandlers, ...deletionHandlers];
