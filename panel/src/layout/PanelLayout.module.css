.layout {
    --kz-top-bar-height: 3.75rem;
    /* The height of a page that fills the window without scrolling. */
    --kz-page-height: calc(100dvh - var(--kz-top-bar-height) - 2.75rem);
    display: grid;
    grid-template-columns: 16.25rem minmax(0, 1fr);
    min-width: 62.5rem;
}

.column {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
}

.main {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: var(--mantine-spacing-md);
    padding: 1.25rem 1.5rem 1.5rem;
}
