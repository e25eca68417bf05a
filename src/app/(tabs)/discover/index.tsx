import { ScrollView } from "react-native";

export default function DiscoverRoute() {
  return <ScrollView contentInsetAdjustmentBehavior="automatic" />;
}
