import { useEffect, useRef, useState } from 'react';

import type { LocalFile } from '@/device/local-files';
import { askForMicrophone } from '@/device/microphone';
import { startRecording } from '@/device/recorder';

export type RecordingMode = 'held' | 'tapped';
export type RecordingProblem =
  'denied' | 'unavailable' | 'too_short' | 'unsupported' | 'failed';

export type Recorder = {
  /** Set while it records. */
  mode?: RecordingMode;
  elapsedMs: number;
  problem?: RecordingProblem;
  dismissProblem: () => void;
  start: (mode: RecordingMode) => Promise<void>;
  finish: (ending: 'stop' | 'cancel') => void;
};

export function useRecorder(onRecorded: (file: LocalFile) => void): Recorder {
  const [mode, setMode] = useState<RecordingMode>();
  const [elapsedMs, setElapsedMs] = useState(0);
  const [problem, setProblem] = useState<RecordingProblem>();
  const recording = useRef<ReturnType<typeof startRecording>>(undefined);
  const isWanted = useRef(false);

  function finish(ending: 'stop' | 'cancel'): void {
    isWanted.current = false;
    recording.current?.[ending]();
  }

  async function start(chosen: RecordingMode): Promise<void> {
    if (isWanted.current || recording.current) {
      return;
    }
    isWanted.current = true;
    setProblem(undefined);
    const permission = await askForMicrophone();
    // The finger may have lifted to answer the prompt, and then nothing is recorded.
    if (permission === 'granted' && isWanted.current) {
      setElapsedMs(0);
      setMode(chosen);
      recording.current = startRecording(setElapsedMs);
      const outcome = await recording.current.outcome;
      recording.current = undefined;
      setMode(undefined);
      if (outcome.status === 'recorded') {
        onRecorded(outcome.file);
      } else if (outcome.status !== 'cancelled') {
        setProblem(outcome.status);
      }
    } else if (permission !== 'granted') {
      setProblem(permission);
    }
    isWanted.current = false;
  }

  useEffect(() => () => finish('cancel'), []);
  return {
    mode,
    elapsedMs,
    problem,
    dismissProblem: () => setProblem(undefined),
    start,
    finish,
  };
}
