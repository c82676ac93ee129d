import { useRef, useState, type ReactElement } from "react";
import { View, type TextInput } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { AddTaskButton } from "@/components/AddTaskButton";
import { FieldMessage } from "@/components/FieldMessage";
import { IconButton } from "@/components/IconButton";
import { ThemedTextInput } from "@/components/ThemedTextInput";
import { toLocalDate } from "@/domain/localTime";
import { createDraft, validateDraft } from "@/domain/taskDraft";
import { useRuntime, useToday } from "@/state/runtimeHooks";
import { createThemedStyles } from "@/theme/createThemedStyles";
import {
  centeredRow,
  FLOATING_BUTTON_SIZE,
  FLOATING_SHADOW,
  SCREEN_MARGIN,
  spacingScale,
} from "@/theme/layoutTokens";

import { KeyboardSpacer } from "./KeyboardSpacer";
import { FLOATING_CONTROLS_MARGIN, useTabBarHeight } from "../common/floatingLayout";
import { useEditorNavigation } from "../common/useEditorNavigation";

/** The field that adds a task for today, and the "+" button that opens the editor. */
export function QuickAddBar(): ReactElement {
  const styles = useStyles();
  const { commands, editing, services } = useRuntime();
  const { openNewTask } = useEditorNavigation();
  const tabBarHeight = useTabBarHeight();
  const inputRef = useRef<TextInput>(null);
  const [isInputFocused, setIsInputFocused] = useState(false);
  const text = useStore(editing.store, (state) => state.quickAddText);
  const { fields, errors } = validateDraft(createDraft(text, useToday()));
  const hasText = text.trim() !== "";

  async function submitText(): Promise<void> {
    if (!hasText) {
      inputRef.current?.blur();
    }
    if (fields === null) {
      return;
    }
    editing.setQuickAddText("");
    inputRef.current?.focus();
    const changeSet = await commands.addTask({ ...fields, dueDate: toLocalDate(new Date()) });
    if (changeSet === null) {
      editing.restoreQuickAddText(text);
    } else {
      services.device.playHaptic("success");
      editing.setSavedTask(changeSet.after[0]);
    }
  }

  return (
    <>
      {isInputFocused && <KeyboardSpacer />}
      <KeyboardStickyView offset={{ opened: tabBarHeight }} style={styles.bar}>
        <View style={styles.field}>
          {hasText && errors.title !== undefined && (
            <FieldMessage message={errors.title} style={styles.error} />
          )}
          <View style={centeredRow}>
            <ThemedTextInput
              ref={inputRef}
              aria-label="Add a task for today"
              placeholder="Add a task for today"
              value={text}
              onChangeText={(quickAddText) => editing.setQuickAddText(quickAddText)}
              onSubmitEditing={() => void submitText()}
              onFocus={() => setIsInputFocused(true)}
              onBlur={() => setIsInputFocused(false)}
              submitBehavior="submit"
              enterKeyHint="done"
              style={styles.input}
            />
            {hasText && (
              <IconButton
                label="Add for today"
                icon="arrow-up"
                iconColor="primary"
                disabled={fields === null}
                onPress={() => void submitText()}
                style={styles.submitButton}
              />
            )}
          </View>
        </View>
        <AddTaskButton onPress={() => openNewTask(toLocalDate(new Date()), "quickAdd")} />
      </KeyboardStickyView>
    </>
  );
}

const FIELD_PADDING = spacingScale.lg + spacingScale.xs;

const useStyles = createThemedStyles((colorTokens) => ({
  bar: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacingScale.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FLOATING_CONTROLS_MARGIN,
    // Rows fade out as they scroll beneath the bar.
    backgroundColor: colorTokens.background,
    boxShadow: `0 -12px 12px ${colorTokens.background}`,
  },
  field: {
    flex: 1,
    borderRadius: FLOATING_BUTTON_SIZE / 2,
    borderWidth: 1,
    borderColor: colorTokens.outline,
    backgroundColor: colorTokens.surface,
    boxShadow: FLOATING_SHADOW,
  },
  error: { paddingHorizontal: FIELD_PADDING, paddingTop: spacingScale.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FLOATING_BUTTON_SIZE - 2,
    paddingStart: FIELD_PADDING,
    paddingEnd: spacingScale.sm,
  },
  submitButton: { marginEnd: 5, backgroundColor: colorTokens.primaryContainer },
}));
