import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { shieldRecentTap } from '@/components/ui/secondTap';
import { Text } from '@/components/ui/Text';
import { toastHidden } from '@/shared/store/noticesSlice';
import { colours, TARGET } from '@/shared/theme/tokens';
import { BandsScreen } from './bands/BandsScreen';
import { EditorScreen } from './editor/EditorScreen';
import type { StackRoutes, TabRoutes } from './navigation';
import { ScreenToast } from './Notices';
import { SettingsScreen } from './settings/SettingsScreen';
import { useAppDispatch } from './storeHooks';
import { ThreadCardsScreen } from './warp/ThreadCardsScreen';
import { WarpSlipScreen } from './warp/WarpSlipScreen';
import { LoomScreen } from './weave/LoomScreen';
import { WeavesScreen } from './weave/WeavesScreen';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const TAB_ICONS = { Bands: 'band', Weave: 'card', Settings: 'settings' } as const;
const TAB_BAR_HEIGHT = 58;
// A toast takes taps, so it lies over what each screen needs least: by default its title.
const OVER_TITLE = { top: 0, paddingLeft: TARGET };
const TOAST_PLACES: Partial<Record<keyof StackRoutes, ViewStyle>> = {
  Tabs: { bottom: TAB_BAR_HEIGHT },
  // Under the header and the segments, which hold Undo and the way on.
  Editor: { top: 96 },
};
const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.ink,
    background: colours.ground,
    card: colours.paper,
    border: colours.line,
  },
};

function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: name,
        tabBarInactiveTintColor: colours.quiet,
        tabBarActiveBackgroundColor: colours.sunken,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[name]} size={24} colour={color} />,
        tabBarLabel: ({ color, focused }) => (
          <Text preset={focused ? 'tag' : 'small'} colour={color}>
            {name}
          </Text>
        ),
      })}
    >
      <Tab.Screen name="Bands" component={BandsScreen} />
      <Tab.Screen name="Weave" component={WeavesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef<StackRoutes>();
  // The one event that fires before the move, so a toast shown just after it reaches the new screen.
  useEffect(
    () =>
      navigation.addListener('__unsafe_action__', ({ data }) => {
        if (data.noop) return;
        shieldRecentTap();
        dispatch(toastHidden());
      }),
    [navigation, dispatch],
  );
  return (
    <NavigationContainer ref={navigation} theme={THEME} documentTitle={{ enabled: false }}>
      {/* Swiping back starts at the edge only, since the grids scroll and drag sideways. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) => (
          <>
            {children}
            <ScreenToast place={TOAST_PLACES[route.name] ?? OVER_TITLE} />
          </>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="WarpSlip" component={WarpSlipScreen} />
        <Stack.Screen name="ThreadCards" component={ThreadCardsScreen} />
        <Stack.Screen name="Loom" component={LoomScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
