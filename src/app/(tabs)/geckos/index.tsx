import { ScrollView } from "react-native";

export default function GeckosRoute() {
  return <ScrollView contentInsetAdjustmentBehavior="automatic" />;
}
