import { Component, type ReactNode } from 'react';

import { EmptyState } from '../EmptyState/EmptyState';
import { PlainScreen } from '../Screen/Screen';
import { Stack } from '../Stack/Stack';

interface State {
  failed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <PlainScreen>
        <Stack grow justify="center">
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Everything you saved is safe."
            action={{
              label: 'Back to Almirah',
              onPress: () => this.setState({ failed: false }),
            }}
          />
        </Stack>
      </PlainScreen>
    );
  }
}
