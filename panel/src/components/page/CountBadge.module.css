.badge {
    flex-shrink: 0;
    min-width: 1.625rem;
    padding: 0 0.3125rem;
    border: 1px solid color-mix(in srgb, var(--kz-white) 40%, transparent);
    border-radius: var(--mantine-radius-xl);
    background: var(--kz-badge);
    color: var(--kz-white);
    font-size: var(--mantine-font-size-xs);
    font-weight: 700;
    line-height: 1.25rem;
    text-align: center;
}
