.sidebar {
    /* Entries shrink with the window before the menu starts to scroll. */
    --entry-height: clamp(2rem, (100dvh - 16rem) / 18, 2.5rem);
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    height: 100dvh;
    background: linear-gradient(var(--kz-brand), var(--kz-brand-deep));
    color: var(--kz-white);
}

.brand {
    padding: 1.375rem 1.5rem 0.875rem;
}

.menu {
    flex: 1;
    padding: 0.125rem 1rem;
    overflow-y: auto;
    overscroll-behavior: contain;
    scrollbar-color: var(--kz-on-brand-overlay) transparent;
    scrollbar-width: thin;
}

.sectionTitle {
    padding: 0.875rem 0.75rem 0.25rem;
    color: var(--kz-on-brand-muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 700;
    letter-spacing: 0.04em;
    text-transform: uppercase;
    opacity: 0.85;
}

.entry {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    width: 100%;
    height: var(--entry-height);
    margin-bottom: 0.125rem;
    padding: 0 0.375rem 0 0.75rem;
    border-radius: var(--mantine-radius-md);
    color: inherit;
    font-weight: 500;
    text-decoration: none;
    transition: background-color 120ms;

    & svg {
        flex-shrink: 0;
    }

    &:hover {
        background: var(--kz-shade-overlay);
    }

    &:focus-visible {
        outline: 2px solid var(--kz-gold-on-brand);
        outline-offset: -2px;
    }

    &[aria-current='page'] {
        background: color-mix(in srgb, var(--kz-white) 20%, transparent);
        font-weight: 700;
    }
}

.label {
    flex: 1;
    margin-right: -0.5rem;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.footer {
    padding: 0.625rem 1rem;
    border-top: 1px solid var(--kz-on-brand-overlay);
}
