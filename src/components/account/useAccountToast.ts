import { useAccountServices } from '../../features/accounts/application/AccountsContext';
import { showToast } from '../feedback/toast';

/** Returns a `showToast` for account data. It is silent if the lock engaged during the request. */
export function useAccountToast(): typeof showToast {
  const { lock } = useAccountServices();
  return (content) => {
    if (!lock.isLocked()) {
      showToast(content);
    }
  };
}
