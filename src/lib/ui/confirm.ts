import { create } from 'zustand';

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type ConfirmState = {
  /** Kept after the answer, so that the sheet has words while it slides away. */
  confirmation?: Confirmation;
  resolve?: (confirmed: boolean) => void;
};

export const useConfirmStore = create<ConfirmState>(() => ({}));

export function answerConfirmation(confirmed: boolean): void {
  useConfirmStore.getState().resolve?.(confirmed);
  useConfirmStore.setState({ resolve: undefined });
}

/** Asks in a sheet. Closing it in any other way is a no. */
export function confirm(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise(resolve =>
    useConfirmStore.setState({ confirmation, resolve }),
  );
}
