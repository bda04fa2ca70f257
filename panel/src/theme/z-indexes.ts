/** Dialogs that open above other dialogs. Mantine puts modals at 200, popovers at 300 and toasts at 400. */
export const Z_INDEXES = { imageViewer: 220, confirmation: 240, discardChanges: 260, sessionExpired: 350 } as const;
