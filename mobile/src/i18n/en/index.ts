import { account } from './account';
import { auth } from './auth';
import { business } from './business';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { dealer } from './dealer';
import { diagrams } from './diagrams';
import { invoices } from './invoices';
import { notifications } from './notifications';
import { orders } from './orders';
import { partners } from './partners';
import { search } from './search';
import { stores } from './stores';
import { ui } from './ui';

export const en = {
    account,
    auth,
    business,
    catalog,
    chat,
    common,
    dealer,
    diagrams,
    invoices,
    notifications,
    orders,
    partners,
    search,
    stores,
    ui
};
