import { useNavigation } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DestructiveRow } from "@/components/DestructiveRow";
import type { Task } from "@/domain/task";
import type { TaskDraft } from "@/domain/taskDraft";
import { useRuntime } from "@/state/runtimeHooks";
import { contentColumn, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

import { DoubleTapShield } from "./DoubleTapShield";
import { ScheduleCards } from "./ScheduleCards";
import { TaskFormHeader } from "./TaskFormHeader";
import { TextCard } from "./TextCard";
import { useDiscardGuard } from "./useDiscardGuard";
import { useTaskDraft } from "./useTaskDraft";
import { useTaskSubmission } from "./useTaskSubmission";

type TaskFormProps = {
  /** Null for a new task. */
  task: Task | null;
  /** The values that count as unchanged. */
  savedDraft: TaskDraft;
  initialTitle: string;
};

export function TaskForm({ task, savedDraft, initialTitle }: TaskFormProps): ReactElement {
  const { editing, services } = useRuntime();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const errorMessage = useStore(editing.store, (state) => state.errorMessage);
  const { draft, fields, errors, hasChanges, changeDraft } = useTaskDraft(savedDraft, initialTitle);
  const closeEditor = useDiscardGuard(hasChanges);
  const { requestSave, requestDeletion } = useTaskSubmission(closeEditor);
  // The editor starts to appear with its text fields, and the other cards render right after.
  const isFullyRendered = useDeferredValue(true, false);

  function submitForm(): void {
    if (task !== null && !hasChanges) {
      closeEditor();
    } else if (fields !== null) {
      requestSave(task, fields);
    }
  }

  return (
    <View style={[styles.form, services.device.isModalFullScreen && { paddingTop: insets.top }]}>
      <TaskFormHeader
        title={task === null ? "New task" : "Edit task"}
        canSave={fields !== null}
        onCancel={() => navigation.goBack()}
        onSave={submitForm}
      />
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <KeyboardAwareScrollView
        bottomOffset={spacingScale.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacingScale.xl }]}
      >
        <TextCard
          draft={draft}
          errors={errors}
          onChange={changeDraft}
          autoFocus={task === null}
          onSubmit={submitForm}
        />
        {isFullyRendered && (
          <ScheduleCards draft={draft} errors={errors} onChange={changeDraft} task={task} />
        )}
        {isFullyRendered && task !== null && (
          <Card>
            <DestructiveRow label="Delete" onPress={() => requestDeletion(task)} />
          </Card>
        )}
        <DoubleTapShield />
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { ...contentColumn, flex: 1 },
  content: { gap: spacingScale.md, paddingHorizontal: SCREEN_MARGIN },
});
