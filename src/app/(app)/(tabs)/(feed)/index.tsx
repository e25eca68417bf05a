import { FeedScreen } from "@/screens/feed/feed-screen";

export default function FeedRoute() {
  return <FeedScreen />;
}
