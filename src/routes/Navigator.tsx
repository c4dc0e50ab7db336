import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colours } from '@/shared/theme/tokens';
import { BandsScreen } from './bands/BandsScreen';
import { EditorScreen } from './editor/EditorScreen';
import type { StackRoutes, TabRoutes } from './navigation';
import { SettingsScreen } from './settings/SettingsScreen';
import { WarpSlipScreen } from './warp/WarpSlipScreen';
import { LoomScreen } from './weave/LoomScreen';
import { WeavesScreen } from './weave/WeavesScreen';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const TAB_ICONS = { Bands: 'band', Weave: 'card', Settings: 'settings' } as const;
const TAB_BAR_HEIGHT = 58;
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
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      {/* Swiping back starts at the edge only, since the grids scroll and drag sideways. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="WarpSlip" component={WarpSlipScreen} />
        <Stack.Screen name="Loom" component={LoomScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
