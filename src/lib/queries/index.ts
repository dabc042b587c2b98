export { itemsOf, mapPagedItems } from './pages';
export { currentQueryClient, renewCache } from './query-client';
export { startRefetchTriggers } from './refetch-triggers';
export { refetchChanged } from './refetch-changed';
