import type { RouteHandler } from '../route-handler';
import { adminLexiconHandlers } from './lexicon.admin.controller';
import { publicSearchHandlers } from './search.public.controller';

export const searchHandlers: RouteHandler[] = [...publicSearchHandlers, ...adminLexiconHandlers];
