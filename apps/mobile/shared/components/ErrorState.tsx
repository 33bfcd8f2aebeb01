import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import warning from '@iconify-icons/fluent-emoji-flat/warning';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { HttpRequestError } from '@/shared/lib/http/HttpRequestError';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const retryButton = <Button label="Retry" icon={RotateCw} onPress={onRetry} />;

  if (error instanceof HttpRequestError && error.kind === 'offline') {
    return (
      <EmptyState
        illustration={satelliteAntenna}
        tone="neutral"
        title="Not saved on this phone yet"
        message={error.message}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={warning}
      tone="amber"
      title="That didn’t load"
      message={error.message}
    >
      {retryButton}
    </EmptyState>
  );
}
