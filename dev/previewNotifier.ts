import { FakeNotifier, type FakeNotifierState } from "../test/FakeNotifier";

const NOTIFIER_STATE_KEY = "dayleaf-preview-notifier";
const POLL_INTERVAL_MS = 1000;

/** Returns a fake notifier that follows the page's clock and keeps its state across reloads. */
export function createPreviewNotifier(): FakeNotifier {
  const notifier = new FakeNotifier();
  notifier.store.setState(
    JSON.parse(localStorage.getItem(NOTIFIER_STATE_KEY) ?? "{}") as Partial<FakeNotifierState>,
  );
  notifier.store.subscribe((state) =>
    localStorage.setItem(NOTIFIER_STATE_KEY, JSON.stringify(state)),
  );

  const deliverDueNotifications = (): void => void notifier.advanceClock(new Date());
  deliverDueNotifications();
  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
  return notifier;
}
