import type { Access, Action } from "../../access/permissions";
import type { Database } from "../../../database/connect";
import { once, type Repeatable } from "../../transactions/once";
import { type LockedWiki, withLockedWiki } from "../../transactions/wiki-lock";

interface Written {
  change_id: string | null;
  revision: number;
}

const NOTHING_TO_KEEP = new Error("Rolls back a change that wrote nothing");

/** Makes one change under the wiki's lock. Neither a repeat nor a change with no step raises the revision. */
export async function writeOnce<Result extends Written>(
  db: Database,
  access: Access,
  action: Action,
  request: Repeatable,
  write: (wiki: LockedWiki) => Promise<Result>,
): Promise<Result> {
  let unwritten: Result | undefined;
  try {
    return await withLockedWiki(db, access, action, async (wiki) => {
      const result = await once(wiki, request, () => write(wiki));
      if (result.change_id === null) unwritten = { ...result, revision: wiki.revision - 1 };
      else if (result.revision < wiki.revision) unwritten = result;
      else return result;
      throw NOTHING_TO_KEEP;
    });
  } catch (error) {
    if (error === NOTHING_TO_KEEP && unwritten) return unwritten;
    throw error;
  }
}
