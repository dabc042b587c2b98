import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { newId } from '@/device/ids';
import { useMe } from '@/hooks/auth/use-me';
import { ApiError, isRefusal } from '@/lib/api';
import { accountStorage, UNSENT_FOLDER } from '@/lib/session';

const SAVE_AFTER_MS = 300;

type Kept<Values> = { id: string; values: Values };

export type UnsentText = {
  /** `kept` once something typed is on the device, and `failed` if the device refused it. */
  state: 'empty' | 'kept' | 'failed';
  /**
   * Runs a create with an id that stays the same until it succeeds, even across a restart.
   * Then it empties the form, but for what was typed meanwhile. A failure is thrown on.
   */
  send: <Result>(create: (id: string) => Promise<Result>) => Promise<Result>;
  discard: () => void;
};

function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

function typedSince(sent: FieldValues, now: FieldValues): FieldValues {
  const changed = Object.entries(now).filter(
    ([field, text]) => typeof text === 'string' && text !== sent[field],
  );
  return Object.fromEntries(
    changed.map(([field, text]) => [
      field,
      text.startsWith(sent[field]) ? text.slice(sent[field].length) : text,
    ]),
  );
}

/**
 * Keeps a composer's values on the device, for this account, until they are sent.
 * `name` says which composer, as in `answer/<question id>`; give the component that as its `key`.
 */
export function useUnsentText<Values extends FieldValues>(
  name: string,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
): UnsentText {
  const { t } = useTranslation();
  const { getValues, reset, subscribe } = form;
  const accountId = useMe()?.id;
  const [untouched] = useState(() => ({ ...getValues() }));
  const [state, setState] = useState<UnsentText['state']>('empty');
  const id = useRef<string>(undefined);
  const saveNow = useRef(async () => {});

  useEffect(() => {
    if (!accountId) {
      return undefined;
    }
    const storage = accountStorage(accountId);
    const key = UNSENT_FOLDER + name;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function save(): Promise<void> {
      clearTimeout(timer);
      timer = undefined;
      const values = getValues();
      const isEmpty = isSame(values, untouched);
      id.current = id.current ?? newId();
      await (
        isEmpty
          ? storage.remove(key)
          : storage.write(key, { id: id.current, values })
      ).then(
        () => setState(isEmpty ? 'empty' : 'kept'),
        () => setState('failed'),
      );
    }

    function saveIfWaiting(): void {
      if (timer) {
        void save();
      }
    }

    storage.read<Kept<Values>>(key).then(
      kept => {
        if (kept && isSame(getValues(), untouched)) {
          id.current = kept.id;
          reset({ ...untouched, ...kept.values }, { keepDefaultValues: true });
          setState('kept');
        }
      },
      () => setState('failed'),
    );
    saveNow.current = save;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        timer = timer ?? setTimeout(save, SAVE_AFTER_MS);
      },
    });
    const appState = AppState.addEventListener('change', saveIfWaiting);
    return () => {
      unsubscribe();
      appState.remove();
      saveIfWaiting();
    };
  }, [accountId, name, untouched, getValues, reset, subscribe]);

  function startAfresh(carriedOver?: FieldValues): void {
    id.current = undefined;
    reset({ ...untouched, ...carriedOver }, { keepDefaultValues: true });
    void saveNow.current();
  }

  function explain(error: unknown): never {
    if (!isRefusal(error, 'id_taken')) {
      throw error;
    }
    // An earlier try arrived though its reply was lost, and the text has changed since.
    id.current = undefined;
    void saveNow.current();
    const message = t('answers.earlierTryArrived');
    throw new ApiError('refused', { code: error.code, message }, error.status);
  }

  return {
    state,
    discard: () => startAfresh(),
    send: async create => {
      const sent = { ...getValues() };
      id.current = id.current ?? newId();
      void saveNow.current();
      const result = await create(id.current).catch(explain);
      startAfresh(typedSince(sent, getValues()));
      return result;
    },
  };
}
