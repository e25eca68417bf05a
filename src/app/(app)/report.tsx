import { useLocalSearchParams } from "expo-router";

import { NotFoundState } from "@/components/ui/error-state";
import { reportTargetTypes } from "@/constants/safety";
import { ReportScreen } from "@/screens/safety/report-screen";

type ReportParams = Partial<Record<"targetType" | "targetId" | "ownerId" | "ownerHandle", string>>;

export default function ReportRoute() {
  const { targetId, ownerId, ownerHandle, ...params } = useLocalSearchParams<ReportParams>();
  const targetType = reportTargetTypes.find((type) => type === params.targetType);
  if (!targetType || !targetId || !ownerId || !ownerHandle) return <NotFoundState />;
  return (
    <ReportScreen target={{ targetType, targetId }} owner={{ id: ownerId, handle: ownerHandle }} />
  );
}
