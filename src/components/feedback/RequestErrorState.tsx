import { ApiError } from '../../core/api/apiError';
import { getUserMessage } from '../../core/userError';
import { EmptyState, ErrorState } from './EmptyState';

interface RequestErrorStateProps {
  /** Names what failed. A timeout has its own title. */
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function RequestErrorState({ title, error, onRetry }: RequestErrorStateProps) {
  const isTimeout = error instanceof ApiError && error.problem.kind === 'timeout';
  return (
    <ErrorState
      icon={isTimeout ? 'hourglass-outline' : 'alert-circle-outline'}
      title={isTimeout ? 'Das dauert zu lange' : title}
      message={getUserMessage(error)}
      onRetry={onRetry}
    />
  );
}

/** For content that has never been loaded. Its query resumes by itself on reconnection. */
export function OfflineState() {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title="Keine Internetverbindung"
      message="Sobald Sie wieder online sind, geht es hier von selbst weiter."
    />
  );
}
