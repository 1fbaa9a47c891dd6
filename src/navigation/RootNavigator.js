import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { createURL } from "expo-linking";
import PrivateScreenLayout from "../components/account/PrivateScreenLayout";
import ReminderReconciler from "../components/plan/ReminderReconciler";
import PlayerHost from "../components/player/PlayerHost";
import RealtimeConnection from "../components/shell/RealtimeConnection";
import { colors } from "../constants/theme";
import { invalidateOutdatedQueries } from "../lib/queryClient";
import SignInScreen from "../screens/auth/SignInScreen";
import TabNavigator from "./TabNavigator";
import accountScreens from "./screenGroups/accountScreens";
import audienceScreens from "./screenGroups/audienceScreens";
import bandScreens from "./screenGroups/bandScreens";
import bookingScreens from "./screenGroups/bookingScreens";
import moderationScreens from "./screenGroups/moderationScreens";
import venueScreens from "./screenGroups/venueScreens";

const Stack = createNativeStackNavigator();

/** A screen with a `path` has a deep link. A screen with `isPrivate` needs an account. */
const SCREENS = [
  { name: "Tabs", component: TabNavigator },
  { name: "SignIn", component: SignInScreen },
  ...accountScreens,
  ...audienceScreens,
  ...bandScreens,
  ...bookingScreens,
  ...moderationScreens,
  ...venueScreens,
];

// On iOS 26 a swipe anywhere goes back by default, which would interrupt the drag of a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const linking = {
  prefixes: [createURL("/")],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Map: "",
          Plans: "plans",
          Radio: "radio",
          Bookings: "bookings",
          Profile: "profile",
        },
      },
      ...Object.fromEntries(
        SCREENS.filter(({ path }) => path).map(({ name, path }) => [name, path]),
      ),
    },
  },
};

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

function renderPrivateLayout({ children }) {
  return <PrivateScreenLayout>{children}</PrivateScreenLayout>;
}

export default function RootNavigator({ children }) {
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={invalidateOutdatedQueries}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {SCREENS.map(({ path, isPrivate, ...screen }) => (
          <Stack.Screen key={screen.name} layout={isPrivate && renderPrivateLayout} {...screen} />
        ))}
      </Stack.Navigator>
      <PlayerHost />
      <RealtimeConnection />
      <ReminderReconciler />
      {children}
    </NavigationContainer>
  );
}
