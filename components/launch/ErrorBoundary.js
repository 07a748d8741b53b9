import { Component } from 'react';

import CrashScreen from './CrashScreen';

/**
 * Shows `CrashScreen` after an error in rendering, a failed GL context included. The stores outlive
 * the error. `children` is a function of whether the learner chose to return to the running case.
 */
export default class ErrorBoundary extends Component {
  state = { hasError: false, shouldOpenProcedure: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children(this.state.shouldOpenProcedure);
    return (
      <CrashScreen
        onResume={() => this.setState({ hasError: false, shouldOpenProcedure: true })}
        onOpenTitle={() => this.setState({ hasError: false, shouldOpenProcedure: false })}
      />
    );
  }
}
