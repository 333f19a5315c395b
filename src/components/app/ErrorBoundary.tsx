import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Screen } from '../layout/Screen';

export const remountDelayMs = 3000;

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Remounts its children after a render error, unattended, since nobody minds a station. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  private remountChildren = (): void => this.setState({ hasError: false });

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashNotice onRetry={this.remountChildren} />
    ) : (
      this.props.children
    );
  }
}

function CrashNotice({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation(['app', 'common']);

  useEffect(() => {
    const timer = setTimeout(onRetry, remountDelayMs);
    return () => clearTimeout(timer);
  }, [onRetry]);

  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="warning"
        title={t('crash.title')}
        description={t('crash.description')}
      >
        <Button label={t('common:tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
