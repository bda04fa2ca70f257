export * from './cart-quote.service';
export * from './checkout.service';
