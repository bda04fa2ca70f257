.page {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: var(--mantine-spacing-xl);
    min-height: 100dvh;
    padding: var(--mantine-spacing-lg);
    background: radial-gradient(circle at 100% 0, var(--kz-gold-overlay), transparent 45%), var(--kz-gradient-brand);
}

.card {
    width: min(100%, 26.5rem);
    padding: var(--mantine-spacing-xl);
    border-radius: var(--mantine-radius-xl);
    background:
        var(--kz-gradient-gold) top / 100% 0.3125rem no-repeat,
        var(--kz-surface);
    box-shadow: 0 1.5rem 3rem var(--kz-shade-overlay);
}

.note {
    color: var(--kz-on-brand-muted);
    font-size: 0.8125rem;
    text-align: center;
}
