import type { AccountsTables } from './accounts';
import type { AddressesTables } from './addresses';
import type { CatalogTables } from './catalog';
import type { ChatTables } from './chat';
import type { DiagramsTables } from './diagrams';
import type { ImportsTables } from './imports';
import type { InvoicesTables } from './invoices';
import type { NotificationsTables } from './notifications';
import type { OrdersTables } from './orders';
import type { PartnersTables } from './partners';
import type { PlatformTables } from './platform';
import type { PointsTables } from './points';
import type { SearchTables } from './search';
import type { StoresTables } from './stores';
import type { VehiclesTables } from './vehicles';
import type { VouchersTables } from './vouchers';

/** Tables and columns are snake_case in PostgreSQL and camelCase here. */
export type Tables = AccountsTables &
    AddressesTables &
    CatalogTables &
    ChatTables &
    DiagramsTables &
    ImportsTables &
    InvoicesTables &
    NotificationsTables &
    OrdersTables &
    PartnersTables &
    PlatformTables &
    PointsTables &
    SearchTables &
    StoresTables &
    VehiclesTables &
    VouchersTables;
