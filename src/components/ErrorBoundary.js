import { Component } from 'react';
import RecoveryScreen from './RecoveryScreen';

/** Remounts `children` after a render error. The store is outside it and keeps its state. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        cause="crash"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
