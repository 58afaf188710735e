import type {BackgroundFetch} from './system';

export interface BackgroundTasks extends BackgroundFetch {
  isEmpty(): boolean;
  /** Resolves once every subscribed task has settled. */
  runAll(): Promise<void>;
}

export function createBackgroundTasks(): BackgroundTasks {
  const tasks = new Set<() => Promise<void>>();
  return {
    subscribe(task) {
      tasks.add(task);
      return () => {
        tasks.delete(task);
      };
    },
    isEmpty: () => tasks.size === 0,
    async runAll() {
      await Promise.allSettled([...tasks].map(task => task()));
    },
  };
}
