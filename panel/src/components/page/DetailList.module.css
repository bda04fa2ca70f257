.list {
    display: grid;
    gap: 0.625rem;
    margin: 0;
}

.row {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: var(--mantine-spacing-lg);

    & dt {
        flex-shrink: 0;
        max-width: 55%;
        color: var(--kz-text-muted);
    }

    & dd {
        margin: 0;
        font-weight: 600;
        text-align: right;
        overflow-wrap: anywhere;
    }
}
