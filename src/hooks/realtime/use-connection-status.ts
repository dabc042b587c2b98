import { type ConnectionStatus, useConnectionStore } from '@/lib/realtime';

export function useConnectionStatus(): ConnectionStatus {
  return useConnectionStore(state => state.status);
}
