import { failureCode, isGone, isInDoubt } from "@/data/failure";

/** One try at an action. `unconfirmed` holds the inputs of earlier tries that may have landed. */
export type Perform<Input, Result> = (
  input: Input,
  requestId: string,
  unconfirmed: readonly Input[],
) => Promise<Result>;

/**
 * Makes what an earlier try created hold `input`, whatever it holds now. Where the thing can't be
 * changed, this removes it and gives null, and it is then made anew.
 */
export type Amend<Input, Result> = (made: Result, input: Input) => Promise<Result | null>;

function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** The tries at one action until it succeeds. However many replies are lost, it lands once. */
export class Attempts<Input, Result> {
  private readonly newId: () => string;
  private last: { input: Input; requestId: string } | null = null;
  private unconfirmed: Input[] = [];
  private made: { result: Result } | null = null;

  constructor(newId: () => string) {
    this.newId = newId;
  }

  /** The same input gets the same request id, so the server makes it once. */
  async write(input: Input, perform: Perform<Input, Result>): Promise<Result> {
    if (!isSame(this.last?.input, input)) this.last = null;
    return this.settle(await this.send(input, perform));
  }

  /** Every input gets the same request id, so the server makes one thing and refuses a second. */
  async create(
    input: Input,
    perform: Perform<Input, Result>,
    amend: Amend<Input, Result>,
  ): Promise<Result> {
    if (!this.made) {
      try {
        return this.settle(await this.send(input, perform));
      } catch (error) {
        if (failureCode(error) !== "request_id_reused") throw error;
        this.made = await this.findMade(perform);
        if (!this.made) throw error;
      }
    }
    const amended = await amend(this.made.result, input).catch((error: unknown) => {
      if (isGone(error)) return null;
      throw error;
    });
    return this.settle(amended) ?? this.create(input, perform, amend);
  }

  private async send(input: Input, perform: Perform<Input, Result>): Promise<Result> {
    this.last = { input, requestId: this.last?.requestId ?? this.newId() };
    try {
      return await perform(input, this.last.requestId, this.unconfirmed);
    } catch (error) {
      const isNew = !this.unconfirmed.some((other) => isSame(other, input));
      if (isInDoubt(error) && isNew) this.unconfirmed = [...this.unconfirmed, input];
      throw error;
    }
  }

  /** The id is spent, so these calls write nothing: the one that landed gives its result again. */
  private async findMade(perform: Perform<Input, Result>): Promise<{ result: Result } | null> {
    for (const earlier of this.unconfirmed) {
      try {
        return { result: await this.send(earlier, perform) };
      } catch (error) {
        if (failureCode(error) !== "request_id_reused") throw error;
      }
    }
    return null;
  }

  private settle<Outcome>(outcome: Outcome): Outcome {
    this.last = null;
    this.unconfirmed = [];
    this.made = null;
    return outcome;
  }
}

/** For a removal. What is gone after a try whose reply was lost, that try removed. */
export function removing<Input = void>(
  remove: (input: Input) => Promise<unknown>,
): Perform<Input, void> {
  return async (input, _requestId, unconfirmed) => {
    try {
      await remove(input);
    } catch (error) {
      if (!isGone(error) || unconfirmed.length === 0) throw error;
    }
  };
}
