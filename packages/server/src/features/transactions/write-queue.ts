import { WikiError } from "@aiwiki/protocol/errors";
import { LIMITS } from "@aiwiki/protocol/limits";

export interface Ticket {
  wikiId: string;
  actorId: string;
  /** Goes before every write that is not. */
  isUrgent: boolean;
  hungUp?: AbortSignal | undefined;
}

interface Waiting extends Ticket {
  start(): void;
}

function tooManyWaiting(): WikiError {
  return new WikiError(
    "rate_limited",
    `${LIMITS.waitingWrites} of your writes are already waiting for this wiki, so this one was not made. Send it again when they are answered.`,
    { retry_after_seconds: 1 },
  );
}

export function callerHungUp(): WikiError {
  return new WikiError("unavailable", "The caller hung up before its turn. Nothing was written.");
}

/**
 * Runs each wiki's writes one at a time, and only a few wikis' at once. The row lock alone would
 * order them too, but each waiting writer would hold a connection that readers need.
 */
export class WriteQueue {
  /** Hears of each wiki whose write has ended. */
  onWritten: ((wikiId: string) => void) | undefined;
  readonly #mostAtOnce: number;
  /** By wiki. */
  readonly #running = new Map<string, Ticket>();
  /** In order of arrival. */
  readonly #waiting = new Set<Waiting>();

  /** Past `mostAtOnce`, one urgent write and one other may still run, so neither kind starves. */
  constructor(mostAtOnce: number) {
    this.#mostAtOnce = mostAtOnce;
  }

  async run<Result>(ticket: Ticket, work: () => Promise<Result>): Promise<Result> {
    await this.#turnOf(ticket);
    try {
      return await work();
    } finally {
      this.#running.delete(ticket.wikiId);
      this.#startNext();
      this.onWritten?.(ticket.wikiId);
    }
  }

  #turnOf(ticket: Ticket): Promise<void> {
    const { wikiId, actorId, isUrgent, hungUp } = ticket;
    const alike = [...this.#waiting].filter(
      (other) =>
        other.wikiId === wikiId && other.actorId === actorId && other.isUrgent === isUrgent,
    );
    if (alike.length >= LIMITS.waitingWrites) throw tooManyWaiting();
    if (hungUp?.aborted) throw callerHungUp();
    return new Promise((start, refuse) => {
      const waiting = { ...ticket, start };
      this.#waiting.add(waiting);
      hungUp?.addEventListener("abort", () => {
        if (this.#waiting.delete(waiting)) refuse(callerHungUp());
      });
      this.#startNext();
    });
  }

  #startNext(): void {
    this.#startThose(true);
    this.#startThose(false);
  }

  #hasRoomFor(isUrgent: boolean): boolean {
    const running = [...this.#running.values()];
    return running.length < this.#mostAtOnce || running.every((one) => one.isUrgent !== isUrgent);
  }

  #startThose(isUrgent: boolean): void {
    for (const waiting of this.#waiting) {
      if (!this.#hasRoomFor(isUrgent)) return;
      if (waiting.isUrgent !== isUrgent || this.#running.has(waiting.wikiId)) continue;
      this.#waiting.delete(waiting);
      this.#running.set(waiting.wikiId, waiting);
      waiting.start();
    }
  }
}
