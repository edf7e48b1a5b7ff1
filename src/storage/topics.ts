export type Listener = () => void;
export type Unsubscribe = () => void;

/** Listeners by name, so that a write wakes only those that watch what it changed. */
export function createTopics<Topic extends string = string>() {
  const listeners = new Map<Topic, Set<Listener>>();
  return {
    subscribe(topic: Topic, listener: Listener): Unsubscribe {
      const group = listeners.get(topic) ?? new Set();
      listeners.set(topic, group.add(listener));
      return () => void group.delete(listener);
    },
    publish(topic: Topic) {
      for (const listener of [...(listeners.get(topic) ?? [])]) listener();
    },
  };
}
