import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { LiveStock } from '../services/realtime/LiveStock';

/** Mounted once. A screen needs no code of its own to show live prices and stock. */
export function useLiveStock(): void {
    const queryClient = useQueryClient();
    const { realtime } = useServices();
    useEffect(() => new LiveStock(queryClient.getQueryCache(), realtime).start(), [queryClient, realtime]);
}
