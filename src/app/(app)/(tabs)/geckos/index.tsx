import { CollectionScreen } from "@/screens/geckos/collection-screen";

export default function GeckosRoute() {
  return <CollectionScreen />;
}
