import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { centeredRow, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";
import { COMPACT_FONT_SCALE } from "@/theme/textStyles";

import { ThemedText } from "./ThemedText";

/** The width at which a large "September" fits beside the month navigation. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

type ScreenHeaderProps = { title: string; subtitle?: string; children?: ReactNode };

/** A tab's title. `children` are its controls, which move below the title when space runs out. */
export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TITLE;
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <ThemedText
          role="heading"
          variant={isNarrow ? "title" : "screenTitle"}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...centeredRow,
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: spacingScale.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacingScale.xl,
    paddingBottom: spacingScale.md,
  },
  text: { flexShrink: 1, gap: 2 },
});
