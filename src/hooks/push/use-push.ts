import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reportCrash } from '@/device/crash-reports';
import { mayNotify } from '@/device/notifications';
import { useOpenNotice } from '@/hooks/inbox/use-inbox';
import { useLatest } from '@/hooks/use-latest';
import { pushService } from '@/lib/push/push-service';
import {
  savePushToken,
  onNoticeTap,
  showNotice,
} from '@/lib/push/system-notices';
import { activeAccountId, useSessionStore } from '@/stores/session-store';
import { changeSettings } from '@/stores/settings-store';

type PushPermission = {
  /** Undefined until the system has said. */
  isAllowed: boolean | undefined;
  /** Prompts, if the system still lets it. Resolves to whether notices may show. */
  request: () => Promise<boolean>;
};

export function usePushPermission(): PushPermission {
  // Stale at once, so it is read again on coming back from the system's settings.
  const { data, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: mayNotify,
    networkMode: 'always',
    staleTime: 0,
  });
  return {
    isAllowed: data,
    request: async () => {
      changeSettings({ pushOffered: true });
      const isAllowed = (await pushService.register()) !== null;
      await refetch();
      return isAllowed;
    },
  };
}

/** Shows notices as system notifications and opens the tapped one. It never prompts. Mount it once. */
export function usePush(): void {
  const accountId = useSessionStore(activeAccountId);
  const { isAllowed } = usePushPermission();
  const openNotice = useLatest(useOpenNotice());

  useEffect(() => {
    if (accountId && isAllowed) {
      savePushToken().catch(reportCrash);
    }
  }, [accountId, isAllowed]);

  useEffect(
    () => pushService.onNotice(notice => showNotice(notice).catch(reportCrash)),
    [],
  );
  useEffect(() => onNoticeTap(openNotice), [openNotice]);
}
