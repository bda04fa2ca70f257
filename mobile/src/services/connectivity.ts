import { onlineManager } from '@tanstack/react-query';
import type { NetworkGateway } from '../gateways/network';

/**
 * Probes the server when the outcome of a call contradicts the known state. The probe decides, because a single
 * dropped request does not mean that the server is unreachable.
 */
export function reportReachability(network: NetworkGateway, wasServerReached: boolean): void {
    if (wasServerReached !== onlineManager.isOnline()) network.checkReachability();
}
