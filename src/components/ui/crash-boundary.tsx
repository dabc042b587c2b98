import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { reportCrash } from '@/device/crash-reports';
import { hideSplash } from '@/device/splash';
import { i18n } from '@/lib/i18n/i18n';

import { EmptyState } from './empty-state';

type CrashBoundaryProps = { children: ReactNode };
type CrashBoundaryState = { crashed: boolean };

/** Keeps a fault in one part from taking down the rest, the emergency button included. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  state: CrashBoundaryState = { crashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    reportCrash(error);
    // A fault at start-up would otherwise sit behind the splash for ever.
    hideSplash();
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={CircleAlert}
        tone="red"
        title={i18n.t('common.crash.title')}
        hint={i18n.t('common.crash.hint')}
        action={{
          label: i18n.t('common.retry'),
          onPress: () => this.setState({ crashed: false }),
        }}
      />
    );
  }
}
