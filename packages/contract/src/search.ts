import { defineRoutes } from './route';

export const searchRoutes = defineRoutes({});
