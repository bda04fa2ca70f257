/* The reversed direction opens the transcript on its last message. */
.viewport {
    display: flex;
    flex-direction: column-reverse;
    height: min(56vh, 480px);
    overflow-y: auto;
    border-radius: 12px;
    background: var(--kz-inset);
}

.messages {
    display: flex;
    flex-direction: column;
    gap: var(--mantine-spacing-xs);
    margin-bottom: auto;
    padding: var(--mantine-spacing-sm);
}

.message {
    display: grid;
    gap: 4px;
    align-self: flex-start;
    max-width: 85%;
    padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
    border: 1px solid var(--kz-border);
    border-radius: 12px;
    background: var(--kz-surface);
}

.message[data-side='staff'] {
    align-self: flex-end;
    border-color: transparent;
    background: var(--kz-brand-wash);
}

.text {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
}
