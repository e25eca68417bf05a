import { ScrollView } from "react-native";

export default function MessagesRoute() {
  return <ScrollView contentInsetAdjustmentBehavior="automatic" />;
}
