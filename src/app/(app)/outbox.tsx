import { OutboxScreen } from "@/screens/outbox/outbox-screen";

export default function OutboxRoute() {
  return <OutboxScreen />;
}
