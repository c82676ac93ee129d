import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { ThemedTextInput } from "@/components/ThemedTextInput";
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/domain/task";
import { normalizeNotes, normalizeTitle } from "@/domain/text";
import { MIN_TOUCH_SIZE, spacingScale } from "@/theme/layoutTokens";
import { textStyles } from "@/theme/textStyles";

import { LengthStatus } from "./LengthStatus";
import type { DraftCardProps } from "./useTaskDraft";

type TextCardProps = DraftCardProps & { autoFocus: boolean; onSubmit: () => void };

export function TextCard({
  draft,
  errors,
  onChange,
  autoFocus,
  onSubmit,
}: TextCardProps): ReactElement {
  const notes = draft.notes ?? "";
  return (
    <Card>
      <View style={styles.content}>
        <ThemedTextInput
          multiline
          aria-label="Title"
          placeholder="Title"
          autoFocus={autoFocus}
          value={draft.title}
          onChangeText={(title) => onChange({ title })}
          onSubmitEditing={onSubmit}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          scrollEnabled={false}
          style={[textStyles.title, styles.title]}
        />
        <LengthStatus
          text={normalizeTitle(draft.title)}
          maxLength={MAX_TITLE_LENGTH}
          error={errors.title}
        />
        <ThemedTextInput
          multiline
          aria-label="Notes"
          placeholder="Notes"
          value={notes}
          onChangeText={(text) => onChange({ notes: text })}
          scrollEnabled={false}
          style={[textStyles.body, styles.notes]}
        />
        <LengthStatus
          text={normalizeNotes(notes)}
          maxLength={MAX_NOTES_LENGTH}
          error={errors.notes}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The minimum height includes the title's hint, so the cards below stay put when it disappears.
  content: { minHeight: 134, paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.sm },
  title: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacingScale.sm, paddingBottom: spacingScale.xs },
  notes: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacingScale.xs,
    verticalAlign: "top",
  },
});
