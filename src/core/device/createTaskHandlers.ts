import type { BackgroundTasks } from './deviceServices';

export interface TaskHandlers extends Pick<BackgroundTasks, 'setHandler'> {
  runHandler(): Promise<void>;
}

export function createTaskHandlers(): TaskHandlers {
  let handlers: (() => Promise<void>)[] = [];
  return {
    setHandler(handler) {
      handlers.push(handler);
      return () => {
        handlers = handlers.filter((candidate) => candidate !== handler);
      };
    },
    async runHandler() {
      await handlers.at(-1)?.();
    },
  };
}
