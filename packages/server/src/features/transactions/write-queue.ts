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

function callerHungUp(): WikiError {
  return new WikiError("unavailable", "The caller hung up before its turn. Nothing was written.");
}

/**
 * Runs each wiki's writes one at a time, and only a few wikis' at once. The row lock alone would
 * order them too, but each waiting writer would hold a connection that readers need.
 */
export class WriteQueue {
  readonly #mostAtOnce: number;
  readonly #busyWikis = new Set<string>();
  /** In order of arrival. */
  readonly #waiting = new Set<Waiting>();

  /** One more write than `mostAtOnce` may run if it is urgent. */
  constructor(mostAtOnce: number) {
    this.#mostAtOnce = mostAtOnce;
  }

  async run<Result>(ticket: Ticket, work: () => Promise<Result>): Promise<Result> {
    await this.#turnOf(ticket);
    try {
      return await work();
    } finally {
      this.#busyWikis.delete(ticket.wikiId);
      this.#startNext();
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
    this.#startThose(true, this.#mostAtOnce + 1);
    this.#startThose(false, this.#mostAtOnce);
  }

  #startThose(isUrgent: boolean, mostAtOnce: number): void {
    for (const waiting of this.#waiting) {
      if (this.#busyWikis.size >= mostAtOnce) return;
      if (waiting.isUrgent !== isUrgent || this.#busyWikis.has(waiting.wikiId)) continue;
      this.#waiting.delete(waiting);
      this.#busyWikis.add(waiting.wikiId);
      waiting.start();
    }
  }
}
