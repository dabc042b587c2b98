export {
  type ConnectionStatus,
  emit,
  startRealtime,
  useConnectionStore,
} from './connection';
export type { Link, LinkOptions, OpenLink } from './link';
export { onLiveEvent } from './live-events';
