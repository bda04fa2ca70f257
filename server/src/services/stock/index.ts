export { lockStockRows } from './stock.repository';
export * from './stock.service';
