export type Unsubscribe = () => void;

export function unsubscribeAll(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
