import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/ui/Button';
import { FailureDetails } from '@/components/ui/FailureDetails';
import { Message } from '@/components/ui/Message';
import { NewerFormat } from '@/shared/storage/migrations';

export function CannotOpen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const cause =
    error instanceof NewerFormat
      ? 'They were saved by a newer version of Quarter Turn. Update the app to open them.'
      : 'If Quarter Turn is open in another tab or window, close it there. If the phone is full, free some space.';
  return (
    <Message
      icon="caution"
      title="Your bands could not be opened"
      text={`${cause} Nothing has been deleted.`}
    >
      <Button kind="primary" title="Retry" onPress={onRetry} />
      <FailureDetails />
    </Message>
  );
}

export function ScreenFailed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Message
      icon="caution"
      title="This screen could not be drawn"
      text="Your bands and your place in each weave are kept."
    >
      <Button kind="primary" title="Back to Bands" onPress={resetErrorBoundary} />
      <FailureDetails />
    </Message>
  );
}
