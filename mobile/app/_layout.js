import '../global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { DoorSync } from '@/components/door/DoorSync';
import { LanguageProvider } from '@/components/language/LanguageProvider';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { ICON_FONT } from '@/components/ui/Icon';
import { ToastHost } from '@/components/ui/Toast';
import { useUser, useUserRefresh } from '@/hooks/account/useUser';
import { useHostAppForHosts } from '@/hooks/shell/useHostApp';
import { watchConnection } from '@/lib/remote/connection-watch';
import { registerOfflineShell } from '@/lib/shell/offline-shell';
import { restorePreferences } from '@/lib/shell/preferences';
import { queryClient } from '@/lib/remote/query-client';
import { restoreSession, useSession } from '@/lib/account/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

SplashScreen.preventAutoHideAsync();

const Routes = () => {
  const user = useUser();
  const named = Boolean(user?.displayName);
  useUserRefresh();
  useHostAppForHosts();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={named}>
        <Stack.Screen name="index" />
        <Stack.Screen name="events" />
        <Stack.Screen name="settings/index" />
      </Stack.Protected>
      <Stack.Protected guard={!user}>
        <Stack.Screen name="sign-in/index" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(user) && !named}>
        <Stack.Screen name="profile/index" />
      </Stack.Protected>
    </Stack>
  );
};

const RootLayout = () => {
  const restored = useSession((session) => session.restored);
  useFonts(ICON_FONT);
  useEffect(() => void restorePreferences().then(restoreSession), []);
  useEffect(watchConnection, []);
  useEffect(registerOfflineShell, []);
  return (
    <GestureRoot>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <LanguageProvider>
          <View className="flex-1 bg-hairline">
            <View className="w-full max-w-column flex-1 self-center overflow-hidden bg-ground">
              {restored && <Routes />}
              <DoorSync />
              <ToastHost />
            </View>
          </View>
        </LanguageProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
};

export default RootLayout;
