.topBar {
    position: sticky;
    z-index: var(--mantine-z-index-app);
    top: 0;
    display: flex;
    align-items: center;
    gap: 0.375rem;
    height: var(--kz-top-bar-height);
    padding: 0 1.5rem;
    border-bottom: 1px solid var(--kz-border);
    background: var(--kz-surface);
}

.clock {
    color: var(--kz-text-muted);
    font-size: 0.8125rem;
    font-weight: 500;
}

.connection {
    display: flex;
    margin-left: 0.625rem;
}
