import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export type ProcessGroup = ReturnType<typeof createProcessGroup>;

/** Starts child processes and stops them together. */
export function createProcessGroup() {
  const runningProcesses = new Set<ChildProcess>();
  let isStopping = false;

  /** Resolves when the process exits with status 0 or is stopped, and rejects otherwise. */
  async function runProcess(
    command: string,
    args: string[],
    options: SpawnOptions = {},
  ): Promise<void> {
    if (isStopping) throw new Error(`${command} was not started because the group is stopping.`);
    const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
    runningProcesses.add(child);
    const [status] = await once(child, 'exit').finally(() => runningProcesses.delete(child));
    if (status !== 0 && !isStopping) {
      throw new Error(`${path.basename(command)} ${args[0]} exited with status ${status}.`);
    }
  }

  /** Stops the newest process first, so that each one outlives its clients. */
  async function stopProcesses(): Promise<void> {
    isStopping = true;
    for (const child of [...runningProcesses].reverse()) {
      if (child.kill('SIGTERM')) await once(child, 'exit');
    }
  }

  return { runProcess, stopProcesses };
}
