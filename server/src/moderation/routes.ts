import { DONE, type Route } from '../http/route';
import type { Services } from '../services';
import { write } from '../writing/write';
import { changeUser, findUsers } from './manage-users';
import { setVisibility } from './set-visibility';

export function moderationRoutes(route: Route, services: Services): void {
  route('GET /admin/users', ({ query }) => findUsers(services, query));
  route('PATCH /admin/users/:id', ({ params, body }) =>
    write(services, tx => changeUser(tx, params.id, body)),
  );
  route(
    'PUT /admin/content/:targetType/:targetId/visibility',
    async ({ params, body }) => {
      await write(services, tx => setVisibility(tx, params, body.visibility));
      return DONE;
    },
  );
}
