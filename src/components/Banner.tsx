import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredRow, cornerRadii, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

import { Icon, type GlyphName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

type BannerProps = {
  tone: "warning" | "error";
  icon?: GlyphName;
  message: string;
  /** Makes the banner a button. Without it, the banner is an alert. */
  onPress?: () => void;
};

export function Banner({
  tone,
  icon = "alert-circle-outline",
  message,
  onPress,
}: BannerProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(onPress ? null : message);
  const style = [styles.banner, styles[tone]];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <ThemedText variant="callout" color={tone} style={styles.message}>
        {message}
      </ThemedText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" color={tone} size="sm" />
    </Touchable>
  ) : (
    <View accessible role="alert" aria-live="assertive" style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  banner: {
    ...centeredRow,
    gap: spacingScale.md,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacingScale.sm,
    padding: spacingScale.md,
    borderRadius: cornerRadii.card,
  },
  warning: { backgroundColor: colorTokens.warningContainer },
  error: { backgroundColor: colorTokens.errorContainer },
  message: { flex: 1 },
}));
