.wrapper {
    --input-height-xs: 2rem;
    --input-height-sm: 2.5rem;
}

.input:focus-within:not([data-variant='unstyled']) {
    box-shadow: inset 0 0 0 1px var(--input-bd);
}

.label {
    margin-bottom: 0.375rem;
}

.note {
    margin-top: 0.25rem;
    line-height: 1.5;
}

/* A labelled text field draws its label inside the box. Radio and checkbox groups have no box and keep theirs above. */
.root:has(> .label ~ .wrapper) {
    --field-padding-top: 1.5625rem;
    --field-padding-bottom: 0.4375rem;
    position: relative;

    & > .label {
        position: absolute;
        z-index: 2;
        top: 0.5rem;
        left: 0.875rem;
        max-width: calc(100% - 1.75rem);
        overflow: hidden;
        color: var(--kz-text-muted);
        font-size: var(--mantine-font-size-xs);
        font-weight: 500;
        text-overflow: ellipsis;
        white-space: nowrap;
        pointer-events: none;
    }

    &:focus-within > .label {
        color: var(--kz-brand-text);
    }

    & > .wrapper {
        --input-padding: 0.8125rem;
        margin-bottom: 0;
    }

    & .input,
    & .innerInput {
        min-height: 3.5rem;
        padding-block: var(--field-padding-top) var(--field-padding-bottom);
        font-weight: 600;
        line-height: 1.375rem;

        &::placeholder {
            font-weight: 400;
        }
    }

    & textarea.input {
        font-weight: 500;
    }

    & .section[data-position='left'] {
        padding-block: var(--field-padding-top) var(--field-padding-bottom);
    }
}
