/** Runs from its creation, on the monotonic clock, so a change of the phone's time has no effect. */
export class Stopwatch {
  private accumulatedMs = 0;
  private resumedAtMs: number | null = performance.now();

  getElapsedMs(): number {
    const runningMs = this.resumedAtMs === null ? 0 : performance.now() - this.resumedAtMs;
    return Math.round(this.accumulatedMs + runningMs);
  }

  setRunning(isRunning: boolean): void {
    this.accumulatedMs = this.getElapsedMs();
    this.resumedAtMs = isRunning ? performance.now() : null;
  }
}
