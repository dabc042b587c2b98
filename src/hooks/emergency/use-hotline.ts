import type { appMessages } from '@hk-life-q/locales';
import { HOTLINES, type Hotline, type HotlineId } from '@hk-life-q/rules';
import { useTranslation } from 'react-i18next';

import { reachNumber } from '@/device/dialler';
import { showToast } from '@/lib/ui/toast';

type Notes = (typeof appMessages)['emergency']['en']['notes'];

type ShownHotline = Hotline & {
  name: string;
  /** Its hours and whom it is for, where they are known. */
  detail: string;
  /** Says what a press does, before the words that the control shows. */
  labelFor: (...shown: string[]) => string;
  reach: () => void;
};

export function useHotline(id: HotlineId): ShownHotline {
  const { t } = useTranslation();
  const hotline = HOTLINES[id];
  const { number, hours, action } = hotline;
  const name = t(`emergency.names.${id}`);
  const note = t(`emergency.notes.${id as keyof Notes}`, { defaultValue: '' });
  const detail = [hours && t(`emergency.hours.${hours}`), note]
    .filter(Boolean)
    .join(' · ');

  function reach(): void {
    reachNumber(hotline).then(
      outcome =>
        outcome === 'copied' && showToast(t('emergency.copied', { number })),
      () =>
        showToast(t('emergency.unreachable', { number }), { kind: 'error' }),
    );
  }

  return {
    ...hotline,
    name,
    detail,
    reach,
    labelFor: (...shown) =>
      t(`emergency.${action}`, { line: shown.filter(Boolean).join(', ') }),
  };
}
