import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { getColumnName } from "@/utils/imports/columns";

type ColumnCardProps = {
  column: Schemas["ImportColumn"];
  isDisabled: boolean;
  onPress: () => void;
};

export function ColumnCard({ column, ...props }: ColumnCardProps) {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      <ListRow
        {...props}
        title={getColumnName(column, t)}
        subtitle={column.example}
        value={column.field && t(`imports.fields.${column.field}`)}
        placeholder={t("imports.notImported")}
      />
    </Card>
  );
}
