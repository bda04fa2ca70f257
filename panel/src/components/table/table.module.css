.toolbar,
.selectionBar,
.footer {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--mantine-spacing-xs);
    padding: 0.625rem var(--mantine-spacing-md);
}

.toolbar {
    padding-block: var(--mantine-spacing-sm);
    border-bottom: 1px solid var(--kz-border);
}

/* Below the rows, so that they do not shift under the pointer when the first one is selected. */
.selectionBar {
    position: sticky;
    z-index: 5;
    bottom: 0;
    border-top: 2px solid var(--kz-brand);
    background: var(--kz-surface);
    box-shadow: 0 -0.25rem 1rem var(--kz-shadow);
}

.footer {
    border-top: 1px solid var(--kz-border);
}

.table {
    --kz-row-selected: color-mix(in srgb, var(--kz-brand-wash) 65%, var(--kz-surface));

    & :is(th, td):first-child {
        padding-left: var(--mantine-spacing-md);
    }

    & :is(th, td):last-child {
        padding-right: var(--mantine-spacing-md);
    }

    & tr:focus-visible {
        outline: 2px solid var(--kz-brand);
        outline-offset: -2px;
    }
}

.header th {
    background: var(--kz-page);
}

/* Keeps the sort arrow beside its title. */
.header :global(.mantine-datatable-header-cell-sortable-group) {
    display: inline-flex;
}

.activeRow {
    background: var(--kz-row-selected);

    & td:first-child {
        box-shadow: inset 4px 0 var(--kz-brand);
    }
}

.textCell {
    min-width: 7.5rem;
    overflow-wrap: anywhere;
}
