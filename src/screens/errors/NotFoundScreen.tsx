import { router } from "expo-router";
import type { ReactElement } from "react";

import { MessageScreen } from "./MessageScreen";

type NotFoundScreenProps = { title: string; message: string };

export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactElement {
  return (
    <MessageScreen
      icon="search-outline"
      title={title}
      message={message}
      action={{ label: "Go to Tasks", onPress: () => router.dismissTo("/") }}
    />
  );
}
