.thumbnail {
    background: var(--kz-art-background);
    color: var(--kz-text-muted);
}

/* Multiplying lets the tile show through the white background of a part picture. */
.thumbnailImage {
    object-fit: contain;
    mix-blend-mode: multiply;
}

.frame {
    position: relative;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    border: 1px solid var(--kz-border);
    border-radius: var(--mantine-radius-md);
    background: var(--kz-art-background);
    color: var(--kz-text-muted);
    text-align: center;

    &:not(:hover, :focus-visible) .expandIcon {
        opacity: 0;
    }
}

.preview {
    width: 100%;
    height: 100%;
    object-fit: contain;
    cursor: zoom-in;
}

.expandIcon {
    position: absolute;
    right: 0.375rem;
    bottom: 0.375rem;
    padding: 0.3125rem;
    border-radius: var(--mantine-radius-sm);
    background: var(--kz-scrim);
    color: var(--kz-white);
    font-size: 1.625rem;
    pointer-events: none;
}

.viewport {
    height: calc(90dvh - 9rem);
    overflow: auto;
    border-radius: var(--mantine-radius-md);
    background: var(--kz-art-background);
    cursor: grab;
    user-select: none;
}

.canvas {
    container-type: size;
    position: relative;
    overflow: hidden;

    & img {
        position: absolute;
        top: 50%;
        left: 50%;
        width: 100cqw;
        height: 100cqh;
        object-fit: contain;
        translate: -50% -50%;
    }

    & img[data-sideways='true'] {
        width: 100cqh;
        height: 100cqw;
    }
}
