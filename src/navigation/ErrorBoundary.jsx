import { Component } from 'react';
import RecoveryScreen from '../screens/Recovery/RecoveryScreen.jsx';

/** Replaces `children` after a render error, and mounts them anew on request. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
