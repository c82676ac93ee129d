import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState, type EmptyStateProps } from "@/components/EmptyState";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { contentColumn } from "@/theme/layoutTokens";

export function MessageScreen(props: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  screen: { flex: 1, backgroundColor: colorTokens.background },
  content: { ...contentColumn, flexGrow: 1 },
}));
