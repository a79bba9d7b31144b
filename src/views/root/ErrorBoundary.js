import {Component} from 'react';

import {RuntimeContext} from '../hooks/useRuntimeContext';
import FailureScreen from './FailureScreen';

/** Logs a rendering error, and offers to mount its children again. */
class ErrorBoundary extends Component {
  static contextType = RuntimeContext;

  static getDerivedStateFromError = () => ({hasFailed: true});

  state = {hasFailed: false};

  componentDidCatch(error) {
    this.context.logger.logError('render', error);
  }

  render() {
    return this.state.hasFailed ? (
      <FailureScreen onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
