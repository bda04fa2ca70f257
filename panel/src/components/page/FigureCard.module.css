.card {
    container-type: inline-size;
    display: block;
    flex: 1;
    padding: var(--mantine-spacing-md);
    border: 1px solid var(--kz-border);
    border-radius: var(--mantine-radius-lg);
    background: var(--kz-surface);
    box-shadow: var(--mantine-shadow-xs);
    color: inherit;
    text-decoration: none;
    transition: border-color 120ms;

    &[href]:hover {
        border-color: var(--kz-brand);
    }
}

.label {
    flex: 1;
    color: var(--kz-text-secondary);
    font-size: 0.8125rem;
    font-weight: 600;
    line-height: 1.125rem;
}

.chevron {
    flex-shrink: 0;
    color: var(--kz-text-muted);

    @container (width < 11rem) {
        display: none;
    }
}

.value {
    min-height: 2rem;
    margin-top: 0.625rem;
    /* Scales with the card, so that an amount in billions stays on one line. */
    font-size: clamp(1rem, 11cqi, 1.5rem);
    font-weight: 800;
    letter-spacing: -0.02em;
    line-height: 2rem;
}
