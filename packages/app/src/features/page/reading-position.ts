/** A browser may move the page back by a little without the reader. */
const DELIBERATE = 96;
const PAST_TITLE = 96;

/**
 * Where the reader is in a page. A page is drawn a little at a time, so a place to scroll to is
 * held until the page has grown far enough to show it.
 */
export class ReadingPosition {
  private readonly onPastTitle: (past: boolean) => void;
  private scrollTo: ((offset: number) => void) | null = null;
  private offset = 0;
  private content = 0;
  private viewport = 0;
  private wanted: number | null = null;
  private onNearEnd: (() => unknown) | null = null;

  constructor(onPastTitle: (past: boolean) => void) {
    this.onPastTitle = onPastTitle;
  }

  /** A scroll view that takes an earlier one's place goes back to where that was. */
  attach(scrollTo: (offset: number) => void): () => void {
    this.scrollTo = scrollTo;
    return () => {
      this.wanted = this.offset > 0 ? this.offset : null;
      this.content = 0;
    };
  }

  scrolled(offset: number): void {
    // Scrolling up can only be the reader, who then no longer wants to be taken anywhere.
    if (offset < this.offset - DELIBERATE) this.wanted = null;
    this.offset = offset;
    this.onPastTitle(offset > PAST_TITLE);
    this.checkEnd();
  }

  resized({ content, viewport }: { content?: number; viewport?: number }): void {
    // A covered screen reports a size of nothing.
    this.content = content || this.content;
    this.viewport = viewport || this.viewport;
    this.seek();
    this.checkEnd();
  }

  whenNearEnd(callback: () => unknown): () => void {
    // What was just drawn has to be measured first.
    const timer = setTimeout(() => {
      this.onNearEnd = callback;
      this.checkEnd();
    }, 100);
    return () => {
      clearTimeout(timer);
      this.onNearEnd = null;
    };
  }

  private reachable(): number {
    return Math.max(0, this.content - this.viewport);
  }

  private seek(): void {
    if (this.wanted === null || this.content === 0) return;
    this.offset = Math.min(this.wanted, this.reachable());
    this.scrollTo?.(this.offset);
    if (this.offset === this.wanted) this.wanted = null;
  }

  private checkEnd(): void {
    if (this.content === 0 || this.reachable() - this.offset > 2 * this.viewport) return;
    const callback = this.onNearEnd;
    this.onNearEnd = null;
    callback?.();
  }
}
