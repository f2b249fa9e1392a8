import { Component, type ReactNode } from 'react';
import { reportCrash } from '../telemetry/index.ts';
import { ErrorState, Screen } from '../ui/index.ts';

/** Reports a crash while rendering, and offers a retry in place of a blank page. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Sorry">
        <ErrorState title="This screen stopped working" onRetry={() => this.setState({ crashed: false })} />
      </Screen>
    );
  }
}
