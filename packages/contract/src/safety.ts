import { defineRoutes } from './route';

export const safetyRoutes = defineRoutes({});
