import { useNavigation } from "@react-navigation/native";

export default function useShowGigOnMap() {
  const navigation = useNavigation();
  return (gigId) => navigation.popTo("Tabs", { screen: "Map", params: { gigId } });
}
