.page {
    display: flex;
    flex-direction: column;
    gap: var(--mantine-spacing-md);
    height: var(--kz-page-height);
    min-height: 36rem;
}

.workspace {
    display: grid;
    flex: 1;
    gap: var(--mantine-spacing-md);
    min-height: 0;
    grid-template: 'canvas list' minmax(0, 1fr) 'inspector list' auto / minmax(0, 1fr) clamp(13rem, 28.4%, 17.25rem);
}

.canvasCard,
.listCard {
    display: flex;
    flex-direction: column;
    min-height: 0;
}

.canvasCard {
    position: relative;
    grid-area: canvas;
}

.listCard {
    grid-area: list;
}

.inspector {
    grid-area: inspector;
    min-height: 8.125rem;
}

.inspectorFields {
    display: grid;
    grid-template-columns: 4.5rem minmax(0, 1fr) repeat(2, minmax(5.5rem, 17.3%));
    gap: var(--mantine-spacing-xs);
    margin-top: var(--mantine-spacing-sm);
}

.toolbar {
    padding: 0.625rem var(--mantine-spacing-sm);
    border-bottom: 1px solid var(--kz-border);
}

/* The stage is sized in container units, so 100% zoom fits the whole drawing. */
.viewport {
    display: grid;
    flex: 1;
    overflow: auto;
    container-type: size;
    isolation: isolate;
}

.stage {
    position: relative;
    margin: auto;
    user-select: none;

    &[data-tool='add'] {
        cursor: crosshair;
    }

    & > img {
        display: block;
        width: 100%;
    }
}

.guides {
    position: absolute;
    top: 0;
    left: 0;
    border: dashed var(--kz-brand);
    border-width: 0 1px 1px 0;
    opacity: 0.4;
    pointer-events: none;
}

.number {
    display: inline-grid;
    flex: none;
    place-items: center;
    min-width: 1.625rem;
    height: 1.625rem;
    padding: 0 0.125rem;
    border: 1.25px solid var(--kz-ink);
    border-radius: 1rem;
    background: var(--kz-white);
    color: var(--kz-ink);
    font-size: 0.8125rem;
    font-weight: 700;
    line-height: 1;

    &[data-selected='true'] {
        border-color: var(--kz-brand);
        background: var(--kz-brand);
        color: var(--kz-white);
    }
}

.marker {
    composes: number;
    position: absolute;
    translate: -50% -50%;

    &:is(button) {
        cursor: grab;
        touch-action: none;
    }

    &[aria-pressed='true'] {
        z-index: 1;
        scale: 1.12;
        outline: none;
        box-shadow: 0 0 0 5px var(--kz-brand-halo);
    }
}

.hint {
    position: absolute;
    bottom: var(--mantine-spacing-sm);
    left: 50%;
    translate: -50%;
    pointer-events: none;
}

.list {
    flex: 1;
    min-height: 0;
    overflow: hidden;
}

.listItem {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    width: 100%;
    height: 3rem;
    padding: 0 0.875rem;
    border-bottom: 1px solid var(--kz-skeleton);
    outline-offset: -2px;

    &:hover {
        background: var(--kz-page);
    }

    &[aria-current='true'] {
        background: var(--kz-brand-wash);
        box-shadow: inset 4px 0 var(--kz-brand);
    }
}

.listFooter {
    height: 2.75rem;
    padding: 0 var(--mantine-spacing-xs) 0 0.875rem;
    border-top: 1px solid var(--kz-skeleton);
}

.phone {
    overflow: hidden;
    border: 1px solid var(--kz-control);
    border-radius: 1.5rem;

    & .marker {
        scale: 0.85;
    }
}
