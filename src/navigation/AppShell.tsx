import { Portal } from 'react-native-paper';

import { PrivacyCover } from '../components/account/PrivacyCover';
import { ToastHost } from '../components/feedback/toast';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { useIsLocked } from '../features/accounts/application/AccountsContext';
import { useSettings } from '../features/settings/application/SettingsContext';
import { ThemeProvider } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';

/** Stacks the screens, then sheets and dialogs, then toasts, then the privacy cover. */
export function AppShell() {
  return (
    <ThemeProvider preference={useSettings().theme}>
      <Portal.Host>
        <OverlayHost>
          <RootNavigator />
        </OverlayHost>
      </Portal.Host>
      {/* The key discards a toast that is still shown when the lock engages. */}
      <ToastHost key={String(useIsLocked())} />
      <PrivacyCover />
    </ThemeProvider>
  );
}
