/** A code that stays out of view for this long is a new scan when it comes back. */
const ABSENCE_TIMEOUT_MS = 1200;
/** A wrinkled label or a slow phone decodes only now and then, so a first frame waits longer for its second. */
const CONFIRMATION_TIMEOUT_MS = 10_000;

/** A camera reports a code on every frame. This numbers the consecutive frames in which each code was seen. */
export class ScanTracker {
    private readonly sightings = new Map<string, { lastSeenMs: number; frameCount: number }>();

    /** Returns 1 when `code` has just come into view, 2 on the next frame, and so on. */
    recordFrame(code: string, nowMs: number): number {
        for (const [seenCode, { lastSeenMs, frameCount }] of this.sightings) {
            const timeoutMs = frameCount === 1 ? CONFIRMATION_TIMEOUT_MS : ABSENCE_TIMEOUT_MS;
            if (nowMs - lastSeenMs > timeoutMs) this.sightings.delete(seenCode);
        }
        const frameCount = (this.sightings.get(code)?.frameCount ?? 0) + 1;
        this.sightings.set(code, { lastSeenMs: nowMs, frameCount });
        return frameCount;
    }
}
