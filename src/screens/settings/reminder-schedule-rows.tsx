import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/action-sheet";
import { Divider } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useLocale } from "@/hooks/use-locale";
import type { WeeklySchedule } from "@/platform/platform-services";

const WEEKDAYS = [2, 3, 4, 5, 6, 7, 1];
const HOURS = [8, 12, 17, 18, 19, 20, 21, 22];

/** 1 January 2023 was a Sunday, so the day of the month equals `weekday`. */
const toDate = ({ weekday, hour }: WeeklySchedule) => new Date(2023, 0, weekday, hour);

type OptionRowProps = {
  icon: IconName;
  title: string;
  options: number[];
  value: number;
  formatOption: (option: number) => string;
  onChange: (option: number) => void;
};

function OptionRow({ icon, title, options, value, formatOption, onChange }: OptionRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const items = options.map((option) => ({
    label: formatOption(option),
    isSelected: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatOption(value)}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet title={title} items={items} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

type ReminderScheduleRowsProps = {
  schedule: WeeklySchedule;
  onChange: (schedule: WeeklySchedule) => void;
};

export function ReminderScheduleRows({ schedule, onChange }: ReminderScheduleRowsProps) {
  const { t } = useTranslation();
  const { languageTag } = useLocale();
  const weekdayFormat = new Intl.DateTimeFormat(languageTag, { weekday: "long" });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: "numeric", minute: "2-digit" });

  return (
    <>
      <OptionRow
        icon="calendar"
        title={t("notifications.reminderDay")}
        options={WEEKDAYS}
        value={schedule.weekday}
        formatOption={(weekday) => weekdayFormat.format(toDate({ ...schedule, weekday }))}
        onChange={(weekday) => onChange({ ...schedule, weekday })}
      />
      <Divider />
      <OptionRow
        icon="clock"
        title={t("notifications.reminderTime")}
        options={HOURS}
        value={schedule.hour}
        formatOption={(hour) => timeFormat.format(toDate({ ...schedule, hour }))}
        onChange={(hour) => onChange({ ...schedule, hour })}
      />
    </>
  );
}
