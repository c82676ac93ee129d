import type { ReactElement } from "react";

import { NotFoundScreen } from "@/screens/errors/NotFoundScreen";

export default function NotFoundRoute(): ReactElement {
  return (
    <NotFoundScreen title="Page not found" message="This link doesn't lead anywhere in Dayleaf." />
  );
}
