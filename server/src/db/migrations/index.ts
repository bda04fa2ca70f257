import accounts from './0001-accounts';
import platform from './0002-platform';
import stores from './0003-stores';
import vehicles from './0004-vehicles';
import catalog from './0005-catalog';
import partners from './0006-partners';
import orders from './0007-orders';
import points from './0008-points';
import notifications from './0009-notifications';
import search from './0010-search';
import diagrams from './0011-diagrams';
import imports from './0012-imports';
import chat from './0013-chat';
import vouchers from './0014-vouchers';
import invoices from './0015-invoices';
import addresses from './0016-addresses';
import administration from './0017-administration';
import dailySales from './0018-daily-sales';
import searchSortKeys from './0019-search-sort-keys';
import textSearch from './0020-text-search';
import platformTotals from './0021-platform-totals';

/** SQL by migration name. A released migration never changes; add a new one. */
export const MIGRATIONS: Record<string, string> = {
    '0001-accounts': accounts,
    '0002-platform': platform,
    '0003-stores': stores,
    '0004-vehicles': vehicles,
    '0005-catalog': catalog,
    '0006-partners': partners,
    '0007-orders': orders,
    '0008-points': points,
    '0009-notifications': notifications,
    '0010-search': search,
    '0011-diagrams': diagrams,
    '0012-imports': imports,
    '0013-chat': chat,
    '0014-vouchers': vouchers,
    '0015-invoices': invoices,
    '0016-addresses': addresses,
    '0017-administration': administration,
    '0018-daily-sales': dailySales,
    '0019-search-sort-keys': searchSortKeys,
    '0020-text-search': textSearch,
    '0021-platform-totals': platformTotals
};
