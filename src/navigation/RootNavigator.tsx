import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CustomerRequestHost } from '@/components/CustomerRequestHost';
import { useColors, useThemeName } from '@/hooks/useTheme';
import { SyncSheet } from '@/screens/sync/SyncSheet';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { background, surface, border, text, accent } = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, card: surface, border, text, primary: accent };
  return (
    <NavigationContainer theme={{ ...baseTheme, colors }} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        {/* Customers, contacts and documents */}

        {/* Items and hotlists */}

        {/* Editor */}

        {/* Checkout and transactions */}

        {/* Settings and administration */}
      </Stack.Navigator>
      <CustomerRequestHost />
      <SyncSheet />
    </NavigationContainer>
  );
}
