import type { Route } from '../http/route';
import type { Services } from '../services';
import { addComment, addPost, listComments, listPosts, readPost } from './feed';

export function communityRoutes(route: Route, services: Services): void {
  route('GET /posts', ({ viewer, query }) =>
    listPosts(services, viewer, query),
  );
  route('POST /posts', ({ viewer, body }) => addPost(services, viewer, body));
  route('GET /posts/:id', ({ viewer, params }) =>
    readPost(services, viewer, params.id),
  );
  route('GET /posts/:id/comments', ({ viewer, params, query }) =>
    listComments(services, viewer, params.id, query),
  );
  route('POST /posts/:id/comments', ({ viewer, params, body }) =>
    addComment(services, viewer, params.id, body),
  );
}
