import { Component } from 'react';
import { EmptyState, Screen } from '../../shared/ui';
import { reportCrash } from './reportCrash';

/** Reports a screen that fails to draw, and offers a way back. `onRestart` runs before it is taken. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  restart = () => {
    this.props.onRestart?.();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen centered>
        <EmptyState
          icon="construct"
          tone="danger"
          title="Something went wrong"
          message="This screen could not be shown. Everything that was saved is safe."
          action={{ label: 'Back to the start', onPress: this.restart }}
        />
      </Screen>
    );
  }
}
