/* Stays in view while a long dialog scrolls. The negative margin covers the dialog's padding. */
.actions {
    position: sticky;
    z-index: 3;
    bottom: 0;
    display: flex;
    justify-content: flex-end;
    gap: var(--mantine-spacing-xs);
    margin: -0.25rem calc(-1 * var(--mantine-spacing-lg)) calc(-1 * var(--mantine-spacing-lg));
    padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg) var(--mantine-spacing-lg);
    background: var(--kz-surface);
}
