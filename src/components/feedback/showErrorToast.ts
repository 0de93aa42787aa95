import { getUserMessage } from '../../core/userError';
import { showToast } from './toast';

/** Returns a rejection handler: `save().catch(showErrorToast('Nicht gespeichert'))`. */
export function showErrorToast(title: string): (error: unknown) => void {
  return (error) => showToast({ tone: 'error', title, message: getUserMessage(error) });
}
