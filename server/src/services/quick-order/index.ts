export * from './frequent-parts.service';
export * from './order-list.service';
