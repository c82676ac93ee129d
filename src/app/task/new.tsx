import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewTaskScreen } from "@/screens/task-form/NewTaskScreen";

export default function NewTaskRoute(): ReactElement {
  const { date, source } = useLocalSearchParams<{ date?: string; source?: string }>();
  return <NewTaskScreen date={date} takesQuickAddText={source === "quickAdd"} />;
}
