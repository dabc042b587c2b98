import { create } from 'zustand';

import { announce } from './host';

const TOAST_LIFE_MS = 4000;
const TOAST_WITH_ACTION_LIFE_MS = 8000;

type ToastOptions = {
  kind?: 'done' | 'error';
  action?: { label: string; onPress: () => void };
};
export type Toast = ToastOptions & { message: string };

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  useToastStore.setState({ toast: undefined });
}

/** Shows one short message, in place of any that is showing. */
export function showToast(message: string, options: ToastOptions = {}): void {
  clearTimeout(timer);
  useToastStore.setState({ toast: { message, ...options } });
  announce(message);
  timer = setTimeout(
    dismissToast,
    options.action ? TOAST_WITH_ACTION_LIFE_MS : TOAST_LIFE_MS,
  );
}
