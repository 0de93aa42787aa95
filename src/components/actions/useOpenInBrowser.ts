import { useDevice } from '../../core/device/DeviceContext';
import { showErrorToast } from '../feedback/showErrorToast';

/** Returns a function that opens a URL in the in-app browser and reports a failure in a toast. */
export function useOpenInBrowser(): (url: string) => void {
  const { browser } = useDevice();
  return (url) => {
    browser.open(url).catch(showErrorToast('Seite konnte nicht geöffnet werden'));
  };
}
