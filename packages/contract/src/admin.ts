import {
  ACCOUNT_STATUSES,
  CONTENT_TYPES,
  maximumOnly,
  ROLES,
  TEXT_LIMITS,
} from '@hk-life-q/rules';
import { z } from 'zod';

import {
  CategoryChoice,
  distinct,
  Id,
  IdParams,
  PageQuery,
  problem,
  typedText,
} from './inputs';
import { Done, pageOf, Person, Time, VisibilityChoice } from './records';
import { defineRoutes } from './route';

export const ManagedUser = Person.extend({
  expertise: z.array(CategoryChoice),
  status: z.enum(ACCOUNT_STATUSES),
  createdAt: Time,
});
export type ManagedUser = z.output<typeof ManagedUser>;

const Reason = typedText(TEXT_LIMITS.adminReason).optional();

export const adminRoutes = defineRoutes({
  'GET /admin/users': {
    summary:
      'Find users by name, or by their whole email address or phone number',
    access: 'admin',
    query: PageQuery.extend({
      q: typedText(maximumOnly(TEXT_LIMITS.searchQuery)).optional(),
    }),
    reply: pageOf(ManagedUser),
  },
  'PATCH /admin/users/:id': {
    summary: "Change a user's role, expertise or status",
    access: 'admin',
    params: IdParams,
    body: z.object({
      role: z.enum(ROLES).optional(),
      expertise: z
        .array(CategoryChoice)
        .refine(distinct, problem('repeated'))
        .optional(),
      status: z.enum(ACCOUNT_STATUSES).optional(),
      reason: Reason,
    }),
    reply: ManagedUser,
  },
  'PUT /admin/content/:targetType/:targetId/visibility': {
    summary: 'Hide or restore content',
    access: 'admin',
    params: z.object({ targetType: z.enum(CONTENT_TYPES), targetId: Id }),
    body: z.object({ visibility: VisibilityChoice, reason: Reason }),
    reply: Done,
  },
});
