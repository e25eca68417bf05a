import { SavedPostsScreen } from "@/screens/post-lists/saved-posts-screen";

export default function SavedRoute() {
  return <SavedPostsScreen />;
}
