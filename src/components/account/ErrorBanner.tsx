import { getUserMessage } from '../../core/userError';
import { Banner } from '../feedback/Banner';
import { useAnnouncement } from '../feedback/useAnnouncement';

interface ErrorBannerProps {
  title: string;
  /** Nothing is rendered while it is null. */
  error: unknown;
  onRetry?: () => void;
}

/** Shows and announces why an action or a request failed. */
export function ErrorBanner({ title, error, onRetry }: ErrorBannerProps) {
  const message = error === null ? undefined : getUserMessage(error);
  useAnnouncement(message && `${title}. ${message}`);
  if (message === undefined) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={title}
      message={message}
      actions={onRetry && [{ label: 'Erneut versuchen', onPress: onRetry }]}
    />
  );
}
