import { NotFoundState } from "@/components/ui/error-state";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { ModerationScreen } from "@/screens/moderation/moderation-screen";

export default function ModerationRoute() {
  const { role, status } = useCurrentUser();
  return role === "moderator" && status === "active" ? <ModerationScreen /> : <NotFoundState />;
}
