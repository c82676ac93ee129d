import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { cornerRadii } from "@/theme/layoutTokens";

/** A bordered surface with a divider between each of its children. */
export function Card({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  card: {
    overflow: "hidden",
    borderRadius: cornerRadii.card,
    borderWidth: 1,
    borderColor: colorTokens.outline,
    backgroundColor: colorTokens.surface,
  },
  divider: { height: 1, backgroundColor: colorTokens.outline },
}));
