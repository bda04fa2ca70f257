export const HEARTBEAT_INTERVAL_MS = 2000;
// Counted in this process's own heartbeats, so that a stall here does not make the others look dead.
const MAX_SILENT_HEARTBEATS = 5;
// The adapter passes a large batch through a table, so a later one can overtake it.
const MAX_INCOMPLETE_HEARTBEATS = 2;

export interface BatchHeader {
    processId: string;
    /** Counts the batches of that process. */
    batchNumber: number;
    /** The process is stopping cleanly. */
    isFinal: boolean;
    /** Since its previous batch, the process kept events to itself because it knew of no other process. */
    hasWithheldEvents?: boolean;
}

interface Peer {
    nextBatchNumber: number;
    earlyBatchNumbers: Set<number>;
    hasStopped: boolean;
    /** Heartbeats since `nextBatchNumber` last advanced. */
    stalledCount: number;
}

/** Notices events that never arrived: a batch was dropped, or its process died between a commit and the NOTIFY. */
export class PeerMonitor {
    private readonly peers = new Map<string, Peer>();
    private heartbeatCount = 0;

    /** Reports whether this process has listened for long enough to have heard any other, and knows of none. */
    isOnlyProcess(): boolean {
        return this.peers.size === 0 && this.heartbeatCount > MAX_SILENT_HEARTBEATS;
    }

    recordBatch({ processId, batchNumber, isFinal }: BatchHeader): void {
        const peer = this.peers.get(processId) ?? {
            nextBatchNumber: batchNumber,
            earlyBatchNumbers: new Set(),
            hasStopped: false,
            stalledCount: 0
        };
        this.peers.set(processId, peer);
        peer.hasStopped ||= isFinal;
        if (batchNumber >= peer.nextBatchNumber) peer.earlyBatchNumbers.add(batchNumber);
        while (peer.earlyBatchNumbers.delete(peer.nextBatchNumber)) {
            peer.nextBatchNumber += 1;
            peer.stalledCount = 0;
        }
        if (peer.hasStopped && peer.earlyBatchNumbers.size === 0) this.peers.delete(processId);
    }

    /** Call it once per heartbeat. It reports each loss once. */
    detectLoss(): boolean {
        this.heartbeatCount += 1;
        let hasLoss = false;
        for (const [processId, peer] of this.peers) {
            peer.stalledCount += 1;
            const limit = peer.earlyBatchNumbers.size > 0 ? MAX_INCOMPLETE_HEARTBEATS : MAX_SILENT_HEARTBEATS;
            if (peer.stalledCount <= limit) continue;
            this.peers.delete(processId);
            hasLoss = true;
        }
        return hasLoss;
    }
}
