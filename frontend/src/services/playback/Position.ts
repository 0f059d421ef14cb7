/** Where the player is. After a move, reports of the place that it left keep arriving for a moment. */
export class Position {
  sec = 0;
  private leftSec: number | null = null;
  private readonly onChange: (positionSec: number) => void;

  constructor(onChange: (positionSec: number) => void) {
    this.onChange = onChange;
  }

  /** The app sent the player here, from `leftSec`. */
  move(toSec: number, leftSec = this.sec): void {
    this.leftSec = leftSec;
    this.onChange((this.sec = toSec));
  }

  isStale(reportedSec: number): boolean {
    const isNear = (sec: number | null): boolean => sec !== null && Math.abs(reportedSec - sec) < 1;
    return isNear(this.leftSec) && !isNear(this.sec);
  }

  accept(reportedSec: number): void {
    this.leftSec = null;
    this.onChange((this.sec = reportedSec));
  }
}
