import { useEffect } from "react";

import { useServices } from "@/services/Services";

/** Announces `message` when it changes. Pair it with `aria-live`, which iOS ignores. */
export function useAnnouncement(message: string | null): void {
  const { device } = useServices();
  useEffect(() => {
    if (message !== null) {
      device.announceMessage(message);
    }
  }, [device, message]);
}
