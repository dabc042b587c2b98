import type { FunctionComponent } from 'react';

import { MembersOnly } from '@/components/auth/MembersOnly';

/** The screen, and its queries, mount only for an administrator. */
export function adminsOnly<Props extends object>(
  Content: FunctionComponent<Props>,
): FunctionComponent<Props> {
  return function AdminGate(props: Props) {
    return (
      <MembersOnly adminsOnly>
        <Content {...props} />
      </MembersOnly>
    );
  };
}
