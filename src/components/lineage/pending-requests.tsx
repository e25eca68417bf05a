import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Photo } from "@/components/ui/photo";
import { Section } from "@/components/ui/section";
import { radii } from "@/constants/theme";
import { usePendingRequests } from "@/hooks/lineage/use-lineage-queries";
import { useLinkActions } from "@/hooks/lineage/use-link-actions";
import { useTransferActions } from "@/hooks/lineage/use-transfer-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";

import { RequestCard } from "./request-card";

function useGeckoDetails({ sex, hatchDate }: Schemas["RequestedGecko"]): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const hatched = hatchDate && t("lineage.requests.hatched", { date: formatDate(hatchDate) });
  return joinLabels([t(`geckos.sexes.${sex}`), hatched], "\n");
}

function LinkRequestCard({ request }: { request: Schemas["LinkRequest"] }) {
  const { t } = useTranslation();
  const { verifyLink, rejectLink } = useLinkActions();
  const { id, role, parent, child, requester } = request;

  return (
    <RequestCard
      photos={
        <>
          <Photo photo={parent.coverPhoto} style={styles.photo} />
          <Icon name="arrowRight" size={18} color="textSecondary" />
          <Photo photo={child.coverPhoto} style={styles.photo} />
        </>
      }
      sender={requester}
      message={t(`lineage.requests.claim.${role}`, {
        handle: requester.handle,
        parentName: parent.name,
        childName: child.name,
      })}
      geckoName={child.name}
      details={useGeckoDetails(child)}
      approval={{ label: t("lineage.linkActions.verify.label"), send: () => verifyLink(id) }}
      refusal={{
        label: t("lineage.linkActions.reject.label"),
        send: () => rejectLink({ id, state: "pending" }, child.name),
      }}
    />
  );
}

function TransferRequestCard({ request }: { request: Schemas["TransferRequest"] }) {
  const { t } = useTranslation();
  const { acceptTransfer, declineTransfer } = useTransferActions();
  const { id, gecko, sender, proposedIdCode } = request;
  const idCodeNote = proposedIdCode && t("lineage.requests.newIdCode", { idCode: proposedIdCode });

  return (
    <RequestCard
      photos={<Photo photo={gecko.coverPhoto} style={styles.photo} />}
      sender={sender}
      message={t("lineage.requests.offer", { handle: sender.handle, name: gecko.name })}
      geckoName={gecko.name}
      details={joinLabels([useGeckoDetails(gecko), idCodeNote], "\n")}
      approval={{
        label: t("lineage.transferActions.accept.label"),
        send: () => acceptTransfer(id, gecko.name),
      }}
      refusal={{
        label: t("lineage.transferActions.decline.label"),
        send: () => declineTransfer(id, gecko.name),
      }}
    />
  );
}

/** The link requests and transfers that wait for the user. Renders nothing when there are none. */
export function PendingRequests() {
  const { t } = useTranslation();
  const { data, error, refetch } = usePendingRequests();

  if (!data) {
    const action = { label: t("common.retry"), onPress: () => refetch() };
    return (
      error && <Notice tone="warning" message={t("lineage.requests.loadError")} action={action} />
    );
  }
  if (data.parentLinks.length + data.transfers.length === 0) return null;
  return (
    <Section title={t("lineage.requests.title")}>
      {data.parentLinks.map((request) => (
        <LinkRequestCard key={request.id} request={request} />
      ))}
      {data.transfers.map((request) => (
        <TransferRequestCard key={request.id} request={request} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, height: 48, borderRadius: radii.medium },
});
