import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Handshake from "lucide-react-native/icons/handshake";
import MapIcon from "lucide-react-native/icons/map";
import Radio from "lucide-react-native/icons/radio";
import UserRound from "lucide-react-native/icons/user-round";
import CompactPlayerBar from "../components/player/CompactPlayerBar";
import MainTabBar from "../components/shell/MainTabBar";
import useBookingsBadgeCount from "../hooks/useBookingsBadgeCount";
import BookingsScreen from "../screens/tabs/BookingsScreen";
import MapScreen from "../screens/tabs/MapScreen";
import PlansScreen from "../screens/tabs/PlansScreen";
import ProfileScreen from "../screens/tabs/ProfileScreen";
import RadioScreen from "../screens/tabs/RadioScreen";

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  const activeRoute = props.state.routes[props.state.index];
  return (
    <>
      {activeRoute.name !== "Radio" && <CompactPlayerBar />}
      <MainTabBar {...props} />
    </>
  );
}

export default function TabNavigator() {
  const bookingsBadgeCount = useBookingsBadgeCount();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} options={{ tabBarIcon: MapIcon }} />
      <Tab.Screen name="Plans" component={PlansScreen} options={{ tabBarIcon: CalendarHeart }} />
      <Tab.Screen name="Radio" component={RadioScreen} options={{ tabBarIcon: Radio }} />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={{ tabBarIcon: Handshake, tabBarBadge: bookingsBadgeCount }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ tabBarIcon: UserRound }} />
    </Tab.Navigator>
  );
}
