.area {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 0.125rem;
    padding: var(--mantine-spacing-lg);
    border: 1px dashed var(--kz-neutral-hue);
    border-radius: var(--mantine-radius-lg);
    background: var(--kz-page);
    text-align: center;
    transition:
        border-color 120ms,
        background-color 120ms;

    &:hover,
    &[data-active] {
        border-color: var(--kz-brand);
        background: color-mix(in srgb, var(--kz-brand-wash) 40%, var(--kz-surface));
    }

    &[aria-disabled='true'] {
        cursor: progress;
    }
}
