.card {
    min-width: 0;
    overflow: clip;
    scroll-margin-top: calc(var(--kz-top-bar-height) + var(--mantine-spacing-md));
}

.header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: var(--mantine-spacing-xs);
    min-height: 3.3125rem;
    padding: 0.625rem var(--mantine-spacing-md);
    border-bottom: 1px solid var(--kz-border);
}

.body {
    padding: var(--mantine-spacing-md);
}
