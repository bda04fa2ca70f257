import { useEffect, useId } from 'react';

// A router supports one blocker at a time, so editors register here and NavigationGuard blocks for all of them.
const dirtyEditorIds = new Set<string>();

export function hasUnsavedChanges(): boolean {
    return dirtyEditorIds.size > 0;
}

/**
 * Asks before the admin leaves the page while `isDirty`.
 * Returns a function that lifts the guard at once, for navigating in the same tick as a save.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
    const editorId = useId();
    useEffect(() => {
        if (isDirty) dirtyEditorIds.add(editorId);
        return () => void dirtyEditorIds.delete(editorId);
    }, [editorId, isDirty]);
    return () => dirtyEditorIds.delete(editorId);
}
