import { ScrollView } from "react-native";

export default function MeRoute() {
  return <ScrollView contentInsetAdjustmentBehavior="automatic" />;
}
