import { useTranslation } from "react-i18next";

import { useOpenLegalPage, type LegalPage } from "@/hooks/use-open-legal-page";

import { Icon, type IconName } from "./ui/icon";
import { ListRow } from "./ui/list-row";

const ICONS: Record<LegalPage, IconName> = {
  terms: "document",
  rules: "people",
  privacy: "lock",
  support: "mail",
};

export function LegalPageRow({ page }: { page: LegalPage }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <ListRow
      role="link"
      icon={ICONS[page]}
      title={t(`settings.${page}`)}
      accessory={<Icon name="externalLink" size={16} color="textSecondary" />}
      onPress={() => openLegalPage(page)}
    />
  );
}
