import type { Question } from '@hk-life-q/contract';
import { createStore, type StoreApi } from 'zustand';

import { takingTurns } from '@/lib/taking-turns';

import type { AccountDrafts } from './account-drafts';
import {
  type DraftContent,
  contentOf,
  isBlank,
  isSameContent,
  type LocalDraft,
  newDraft,
  withContent,
} from './draft';
import { deleteDraft, saveDraft, submitDraft } from './draft-actions';

const SAVE_AFTER_MS = 400;

type Composer = {
  read: () => DraftContent;
  show: (content: DraftContent) => void;
};

type EditorState = { copyId?: string; hasSaveFailed: boolean };

export type DraftEditor = {
  store: StoreApi<EditorState>;
  /** Saves shortly, however fast the typing goes on. */
  noteChange: () => void;
  /** Saves what is waiting, now. Gives null while there is nothing to keep, and rejects if the device is full. */
  save: () => Promise<LocalDraft | null>;
  saveIfChanged: () => Promise<void>;
  /** Shows what another tab or device has written, unless something was typed here meanwhile. */
  catchUp: () => Promise<void>;
  submit: (content: DraftContent) => Promise<Question>;
  /** Saves, and removes a draft that was left empty. */
  close: () => Promise<void>;
};

/** Ties one open composer to its draft. */
export function createDraftEditor(
  { ports, syncSoon, syncNow }: AccountDrafts,
  first: LocalDraft | null,
  composer: Composer,
): DraftEditor {
  const store = createStore<EditorState>(() => ({
    copyId: first?.copyId,
    hasSaveFailed: false,
  }));
  const spareId = ports.newId();
  let opened = first;
  // Each step must know what the one before it stored.
  const inOrder = takingTurns();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function keep(content: DraftContent): Promise<LocalDraft> {
    try {
      opened = await saveDraft(ports, opened, content);
    } catch (error) {
      store.setState({ hasSaveFailed: true });
      throw error;
    }
    store.setState({ copyId: opened.copyId, hasSaveFailed: false });
    syncSoon();
    return opened;
  }

  function save(): Promise<LocalDraft | null> {
    clearTimeout(timer);
    timer = undefined;
    return inOrder(async () => {
      const content = contentOf(composer.read());
      return opened || !isBlank(content) ? keep(content) : null;
    });
  }

  async function saveIfChanged(): Promise<void> {
    if (timer || store.getState().hasSaveFailed) {
      // A failure reaches the screen through the store.
      await save().catch(() => {});
    }
  }

  return {
    store,
    save,
    saveIfChanged,
    noteChange: () => {
      timer = timer ?? setTimeout(saveIfChanged, SAVE_AFTER_MS);
    },
    catchUp: () =>
      inOrder(async () => {
        const stored = opened && (await ports.shelf.read(opened.copyId));
        if (
          opened &&
          stored &&
          !stored.isDeleted &&
          !isSameContent(stored.content, opened.content) &&
          isSameContent(composer.read(), opened.content)
        ) {
          opened = stored;
          composer.show(stored.content);
        }
      }),
    submit: async content => {
      // A full device must not keep anyone from asking.
      const draft = await inOrder(() => keep(content)).catch(() =>
        withContent(opened ?? newDraft(spareId, content), content),
      );
      return submitDraft(ports, draft);
    },
    close: async () => {
      await saveIfChanged();
      await inOrder(async () => {
        if (opened && isBlank(opened.content)) {
          await deleteDraft(ports, opened);
        } else if (first?.splitBy) {
          // The note about the split has now been read.
          await ports.shelf.change(first.copyId, stored =>
            stored?.id === first.id
              ? { ...stored, splitBy: undefined }
              : stored,
          );
        }
      });
      await syncNow();
    },
  };
}
