import {Component, type ReactNode} from 'react';
import {FailureScreen} from './FailureScreen';

interface RenderErrorBoundaryProps {
  title: string;
  children: ReactNode;
}

export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <FailureScreen
        title={this.props.title}
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
