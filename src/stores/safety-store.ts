import type { Person } from '@hk-life-q/contract';
import type { ReportTargetType, Visibility } from '@hk-life-q/rules';
import { create } from 'zustand';

export type SafetyTarget = {
  targetType: ReportTargetType;
  record: { id: string; visibility?: Visibility; can: { report: boolean } };
  author: Person;
};

export type SafetyStep = 'choose' | 'report' | 'block' | 'hide' | 'restore';

/** The sheet stands above the screens, since blocking or hiding removes the row that opened it. */
export const useSafetyStore = create<{
  target?: SafetyTarget;
  isOpen: boolean;
  step: SafetyStep;
}>(() => ({ isOpen: false, step: 'choose' }));
