export const MAX_ORDER_LINES = 500;

/** An unpaid VietQR order is cancelled this long after it is placed. */
export const PAYMENT_WINDOW_HOURS = 24;
/** The buyer is reminded this long before the payment deadline. */
export const PAYMENT_REMINDER_LEAD_HOURS = 4;
/** The minimum time left to pay after a proof is rejected or the points payment is deleted. */
export const PAYMENT_EXTENSION_HOURS = 12;

/** The rejection that reaches this count cancels the order. */
export const MAX_PROOF_REJECTIONS = 3;
/** Per order, deleted photos included. */
export const MAX_PROOF_PHOTOS = 20;

/** An order that has waited this long for its store enters the admins' overdue queue. */
export const OVERDUE_ORDER_HOURS = 48;
/** Queue counts stop at this value, so that counting never scans a store's whole history. */
export const MAX_ORDER_QUEUE_COUNT = 1000;

/** Per sheet of the accounting export. */
export const MAX_ACCOUNTING_EXPORT_ROWS = 200_000;
