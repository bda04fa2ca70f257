import { useState } from 'react';

const MAX_HISTORY_LENGTH = 200;

export interface EditHistory<Document> {
    document: Document;
    /** Consecutive edits with the same `mergeKey`, such as the moves of one drag, are one undo step. */
    edit: (getChanges: (document: Document) => Partial<Document>, mergeKey?: string) => void;
    /** Undefined when there is nothing to undo. */
    undo: (() => void) | undefined;
    redo: (() => void) | undefined;
    unsavedChangeCount: number;
    markSaved: (document: Document) => void;
    /** Makes `document` the current and the saved state, as one undo step. */
    load: (document: Document) => void;
}

interface HistoryState<Document> {
    past: Document[];
    present: Document;
    future: Document[];
    mergeKey?: string;
}

function pushDocument<Document>(
    state: HistoryState<Document>,
    present: Document,
    mergeKey?: string
): HistoryState<Document> {
    const isMerged = mergeKey !== undefined && mergeKey === state.mergeKey;
    const past = isMerged ? state.past : [...state.past, state.present].slice(-MAX_HISTORY_LENGTH);
    return { past, present, future: [], mergeKey };
}

export function useEditHistory<Document extends object>(initialDocument: Document): EditHistory<Document> {
    const [{ past, present, future }, setState] = useState<HistoryState<Document>>({
        past: [],
        present: initialDocument,
        future: []
    });
    const [savedDocument, setSavedDocument] = useState(present);
    const previous = past.at(-1);
    const [next, ...laterDocuments] = future;
    const savedIndex = [...past, present, ...future].indexOf(savedDocument);

    return {
        document: present,
        edit: (getChanges, mergeKey) =>
            setState((state) => pushDocument(state, { ...state.present, ...getChanges(state.present) }, mergeKey)),
        undo:
            previous && (() => setState({ past: past.slice(0, -1), present: previous, future: [present, ...future] })),
        redo: next && (() => setState({ past: [...past, present], present: next, future: laterDocuments })),
        // The saved state leaves the history when an edit follows an undo past it.
        unsavedChangeCount: savedIndex < 0 ? 1 : Math.abs(past.length - savedIndex),
        markSaved(document) {
            setSavedDocument(document);
            setState((state) => ({ ...state, mergeKey: undefined }));
        },
        load(document) {
            setSavedDocument(document);
            setState((state) => pushDocument(state, document));
        }
    };
}
