import type { RealtimeFeature } from './socket-handler';

export const registerChatRealtime: RealtimeFeature = () => [];
