import { Component, type PropsWithChildren } from 'react';

/**
 * Passes a render error that no other boundary caught to the global error handler. React Native
 * would bypass that handler and rethrow the error natively, with its message.
 */
export class FatalErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    const handleGlobalError = ErrorUtils.getGlobalHandler();
    handleGlobalError(error, /* isFatal */ true);
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}
