import { ScrollView } from "react-native";

export default function FeedRoute() {
  return <ScrollView contentInsetAdjustmentBehavior="automatic" />;
}
