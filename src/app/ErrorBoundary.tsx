import {Component, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {FailureScreen} from '../screens/auth/FailureScreen';

type ErrorBoundaryProps = {children: ReactNode};
type ErrorBoundaryState = {failed: boolean};

/** The runtime lives outside React, so reminders and sync outlast a failed screen. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {failed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {failed: true};
  }

  render(): ReactNode {
    return this.state.failed ? (
      <Translation>
        {t => (
          <FailureScreen
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            onRetry={() => this.setState({failed: false})}
          />
        )}
      </Translation>
    ) : (
      this.props.children
    );
  }
}
