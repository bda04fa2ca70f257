import type { RealtimeFeature } from './socket-handler';

export const registerStockRealtime: RealtimeFeature = () => [];
