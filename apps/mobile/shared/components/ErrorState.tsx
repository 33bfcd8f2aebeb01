import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import warning from '@iconify-icons/fluent-emoji-flat/warning';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { hasHttpStatus, HttpRequestError } from '@/shared/lib/http/HttpRequestError';
import { navigateBack } from '@/shared/lib/navigateBack';

import { Button } from './Button';
import { EmptyStateView } from './EmptyStateView';

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const retryButton = <Button label="Retry" icon={RotateCw} onPress={onRetry} />;

  if (hasHttpStatus(error, 404)) {
    return (
      <EmptyStateView
        illustration={magnifyingGlass}
        tone="neutral"
        title="Nothing here"
        message={error.message}
      >
        <Button label="Go back" onPress={navigateBack} />
      </EmptyStateView>
    );
  }
  if (error instanceof HttpRequestError && error.kind === 'offline') {
    return (
      <EmptyStateView
        illustration={satelliteAntenna}
        tone="neutral"
        title="Not available offline"
        message={error.message}
      >
        {retryButton}
      </EmptyStateView>
    );
  }
  return (
    <EmptyStateView
      illustration={warning}
      tone="amber"
      title="That didn’t load"
      message={error.message}
    >
      {retryButton}
    </EmptyStateView>
  );
}
