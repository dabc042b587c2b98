import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import { reportCrash } from '@/device/crash-reports';
import type { DraftContent, LocalDraft } from '@/lib/drafts/draft';
import { createDraftEditor, type DraftEditor } from '@/lib/drafts/draft-editor';

import { useAccountDrafts } from './use-drafts';

/** Saves the form as it is typed in, and when the screen or the app is left. It renders nothing again. */
export function useDraftEditor(
  { getValues, reset, subscribe }: UseFormReturn<DraftContent>,
  first: LocalDraft | null,
): DraftEditor {
  const drafts = useAccountDrafts();
  const [editor] = useState(() =>
    createDraftEditor(drafts, first, { read: () => getValues(), show: reset }),
  );

  useEffect(() => {
    const appState = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        void editor.saveIfChanged().then(drafts.syncNow);
      }
    });
    const stops = [
      subscribe({ formState: { values: true }, callback: editor.noteChange }),
      drafts.store.subscribe(() => editor.catchUp().catch(reportCrash)),
    ];
    void drafts.syncNow();
    return () => {
      appState.remove();
      stops.forEach(stop => stop());
      editor.close().catch(reportCrash);
    };
  }, [drafts, editor, subscribe]);

  return editor;
}
