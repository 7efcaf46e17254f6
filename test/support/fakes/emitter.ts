export class Emitter<T> {
  private readonly listeners = new Set<(event: T) => void>();

  subscribe = (listener: (event: T) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: T) {
    [...this.listeners].forEach((listener) => listener(event));
  }
}
