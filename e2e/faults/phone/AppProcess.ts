/** One run of the app, from its launch until it is killed. */
export class AppProcess {
  isKilled = false;
  /** The process is killed at the checkpoint at which this reaches zero. */
  remainingCheckpointCount = Infinity;
  private notifyExit = () => {};
  readonly exit = new Promise<void>(resolve => (this.notifyExit = resolve));

  /**
   * Adds a checkpoint before and after `performEffect`. A killed process has no further
   * effect, and none of its calls returns, so that it runs no clean-up code either.
   */
  addCheckpoints<Args extends unknown[], Result>(
    performEffect: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      await this.passCheckpoint();
      try {
        return await performEffect(...args);
      } finally {
        await this.passCheckpoint();
      }
    };
  }

  killProcess(): void {
    this.isKilled = true;
    this.notifyExit();
  }

  private async passCheckpoint(): Promise<void> {
    if (this.isKilled || --this.remainingCheckpointCount <= 0) {
      this.killProcess();
      await new Promise(() => {});
    }
  }
}
