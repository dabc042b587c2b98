export { ApiError, describeError, isRefusal, isUnreachable } from './api-error';
export { api, type CallOptions, type RouteInput, uploadMedia } from './client';
export { showErrorOnForm } from './form-errors';
