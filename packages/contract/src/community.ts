import { defineRoutes } from './route';

export const communityRoutes = defineRoutes({});
