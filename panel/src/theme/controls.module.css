.button {
    --button-height-xs: 2rem;
    --button-height-sm: var(--kz-button-height, 2.5rem);
    --button-height-md: 3rem;
    --button-padding-x-xs: 0.75rem;
    flex-shrink: 0;
    font-weight: 700;

    &[data-size='xs'] {
        border-radius: var(--mantine-radius-sm);
        font-size: 0.8125rem;
        font-weight: 600;
    }

    &[data-variant='outline'] {
        border-width: 2px;
    }

    & svg {
        font-size: 1.25em;
    }
}

/* Mantine clips labels to the cap height, which cuts off stacked Vietnamese accents. */
.buttonLabel,
.badgeLabel {
    overflow: visible;
}

.badge {
    --badge-height-md: 1.625rem;
    min-width: max-content;
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    letter-spacing: 0;
    text-transform: none;
    cursor: inherit;
}

.dialogHeader {
    padding-bottom: var(--mantine-spacing-md);
}

.dialogTitle {
    font-size: var(--mantine-font-size-xl);
    font-weight: 800;
    line-height: 1.4;
    overflow-wrap: anywhere;
}

.segmentLabel {
    padding: 0 var(--mantine-spacing-sm);
    font-size: 0.8125rem;
    font-weight: 600;
    line-height: 2rem;
}

.tableHeading {
    color: var(--kz-text-muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    white-space: nowrap;
}
