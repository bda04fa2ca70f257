.header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--mantine-spacing-sm) var(--mantine-spacing-md);
    min-height: 3.125rem;
}

.heading {
    flex: 1 1 18rem;
    min-width: 0;
}

.breadcrumb {
    color: var(--kz-text-muted);
    font-size: 0.8125rem;
    line-height: 1.125rem;
}

.title {
    letter-spacing: -0.02em;
    overflow-wrap: anywhere;
}

.actions {
    --kz-button-height: 2.75rem;
}
