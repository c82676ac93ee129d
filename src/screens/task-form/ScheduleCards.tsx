import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import type { Task } from "@/domain/task";

import { DueDateField } from "./DueDateField";
import { DueTimeField } from "./DueTimeField";
import { ReminderField } from "./ReminderField";
import { RepeatCard } from "./RepeatCard";
import { SeriesPreview } from "./SeriesPreview";
import type { DraftCardProps } from "./useTaskDraft";

type ScheduleCardsProps = DraftCardProps & { task: Task | null };

export function ScheduleCards({ draft, errors, onChange, task }: ScheduleCardsProps): ReactElement {
  const { dueDate, dueTime, reminderOffsetMin } = draft;
  const isRepeating = draft.repeatRule !== "none";
  const isRepeatValid = errors.repeatInterval === undefined && errors.repeatEndDate === undefined;
  return (
    <>
      <Card>
        <DueDateField dueDate={dueDate} onChange={onChange} />
        <DueTimeField dueTime={dueTime} hasDueDate={dueDate !== null} onChange={onChange} />
        <ReminderField
          dueDate={dueDate}
          dueTime={dueTime}
          offset={reminderOffsetMin}
          isRepeating={isRepeating}
          onChange={onChange}
        />
      </Card>
      <RepeatCard
        draft={draft}
        errors={errors}
        onChange={onChange}
        isDone={task?.status === "done"}
      />
      {isRepeating && isRepeatValid && <SeriesPreview draft={draft} task={task} />}
    </>
  );
}
