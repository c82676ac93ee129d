import type { ReactElement } from "react";
import { View } from "react-native";

import { getAdjacentMonth } from "@/domain/calendarGrid";
import type { YearMonth } from "@/domain/localDate";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredContent, cornerRadii, spacingScale } from "@/theme/layoutTokens";
import { COMPACT_FONT_SCALE } from "@/theme/textStyles";

import { IconButton } from "../IconButton";
import { ThemedText } from "../ThemedText";
import { Touchable } from "../Touchable";

type MonthNavigationProps = {
  month: YearMonth;
  onChangeMonth: (month: YearMonth) => void;
  onSelectToday: () => void;
};

export function MonthNavigation({
  month,
  onChangeMonth,
  onSelectToday,
}: MonthNavigationProps): ReactElement {
  const styles = useStyles();

  function renderArrowButton(direction: -1 | 1): ReactElement {
    const adjacentMonth = getAdjacentMonth(month, direction);
    return (
      <IconButton
        label={direction < 0 ? "Previous month" : "Next month"}
        icon={direction < 0 ? "chevron-back" : "chevron-forward"}
        disabled={adjacentMonth === null}
        onPress={() => onChangeMonth(adjacentMonth ?? month)}
        style={styles.arrowButton}
      />
    );
  }

  return (
    <View style={styles.container}>
      {renderArrowButton(-1)}
      <Touchable onPress={onSelectToday} style={styles.todayButton}>
        <ThemedText
          variant="captionStrong"
          color="primary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Today
        </ThemedText>
      </Touchable>
      {renderArrowButton(1)}
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  container: { flexDirection: "row", gap: spacingScale.xs },
  arrowButton: {
    borderRadius: cornerRadii.card,
    borderWidth: 1,
    borderColor: colorTokens.outline,
    backgroundColor: colorTokens.surface,
  },
  todayButton: {
    ...centeredContent,
    paddingHorizontal: spacingScale.md,
    borderRadius: cornerRadii.card,
    backgroundColor: colorTokens.primaryContainer,
  },
}));
