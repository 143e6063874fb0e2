import { Component, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { BeatThumbnail } from '../components/BeatThumbnail';
import { Button } from '../components/Button';
import { MessageBlock } from '../components/MessageBlock';
import { Page } from '../components/Page';
import { PAGE_MARGIN } from '../theme';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(): void;
}

/** Replaces a tree that failed to render with a page from which it is mounted afresh. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Page>
        <MessageBlock
          illustration={<BeatThumbnail size={96} />}
          title="Something went wrong"
          message="Your beats and your unsaved work are still here."
          style={styles.message}
        />
        <Button
          label="Back to Beats"
          onPress={() => this.setState({ hasFailed: false })}
          style={styles.button}
        />
      </Page>
    );
  }
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  button: { margin: PAGE_MARGIN },
});
