.tabs {
    display: flex;
    flex-wrap: wrap;
    column-gap: var(--mantine-spacing-lg);
    margin-top: -0.25rem;
    box-shadow: inset 0 -1px var(--kz-border);
}

.tab {
    display: flex;
    align-items: center;
    gap: 0.375rem;
    height: 2.625rem;
    color: var(--kz-text-muted);
    font-weight: 600;
    text-decoration: none;

    &:hover {
        color: var(--kz-text);
    }

    &[aria-current='page'] {
        box-shadow: inset 0 -3px var(--kz-brand);
        color: var(--kz-brand-text);
    }
}
