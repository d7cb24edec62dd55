import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from '@/components/AccountProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { SideInsetView } from '@/components/ui/SideInsetView';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { useThemeName } from '@/hooks/useTheme';
import type { DeviceServices } from '@/lib/device/services';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppLockGuard } from '@/screens/app-lock/AppLockGuard';
import { PasswordPrompt } from '@/screens/sign-in/PasswordPrompt';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';
import { useSession } from '@/stores/session';

function SessionGuard({ children }: { children: ReactNode }) {
  const isReady = useStartup();
  const serverUrl = useSession((session) => session.serverUrl);
  const user = useSession((session) => session.user);
  if (!isReady) return null;
  if (!user) return <SignInScreen />;
  return (
    <AccountProvider key={`${serverUrl} ${user.id}`} serverUrl={serverUrl} user={user}>
      {children}
      <AppLockGuard>
        <PasswordPrompt />
        <ToastHost />
      </AppLockGuard>
    </AccountProvider>
  );
}

export function App({ services }: { services: DeviceServices }) {
  const statusBarStyle = useThemeName() === 'dark' ? 'light' : 'dark';
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style={statusBarStyle} />
            <SideInsetView>
              <ErrorBoundary>
                <SessionGuard>
                  <RootNavigator />
                </SessionGuard>
              </ErrorBoundary>
            </SideInsetView>
            <ConfirmationDialog />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
