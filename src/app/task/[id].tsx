import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditTaskScreen } from "@/screens/task-form/EditTaskScreen";

export default function EditTaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTaskScreen taskId={id} />;
}
