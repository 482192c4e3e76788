import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { SafetyHost } from '../components/community/SafetyHost';
import { ConfirmHost } from '../components/ui/Overlays';
import { colors } from '../constants/theme';
import { usePlatform } from '../context/platform';
import type { Routes } from '../types/routes';
import { BackgroundWork } from './BackgroundWork';
import { isTopLevel } from './Dock';
import { linkingFor } from './links';
import { RouteFrame } from './RouteFrame';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
};

export function Navigator(): ReactNode {
  const { linkOrigin } = usePlatform();
  const linking = useMemo(() => linkingFor(linkOrigin), [linkOrigin]);
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          initialRouteName="Home"
          screenOptions={({ route }) => ({
            headerShown: false,
            animation: isTopLevel(route.name) ? 'none' : 'default',
          })}
          screenLayout={({ route, children }) => <RouteFrame route={route}>{children}</RouteFrame>}
        >
          {Object.entries(ROUTES).map(([name, { screen }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              component={screen as ComponentType}
            />
          ))}
        </Stack.Navigator>
        <SafetyHost />
        <ConfirmHost />
        <BackgroundWork />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
