import type { Wiki } from "@aiwiki/protocol/wikis";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { queryClient } from "@/data/query-client";
import type { Account } from "@/data/session";

/** Tabs share the device's store, and each has a memory of its own. */
const honouredHere = new Map<string, number>();

/** The device isn't told which text was erased, so it drops all that it kept of the wiki from before. */
export async function honourErasures(
  { server, user, cache, pictures }: Account,
  wikis: readonly Wiki[],
): Promise<void> {
  for (const { id, erased_revision: revision } of wikis) {
    if (revision === 0) continue;
    const key = `erased ${server} ${user.id} ${id}`;
    if (honouredHere.get(key) === revision) continue;
    honouredHere.set(key, revision);
    queryClient.removeQueries({ queryKey: [id], type: "inactive", fetchStatus: "idle" });
    if (Number(await AsyncStorage.getItem(key).catch(() => null)) === revision) continue;
    await Promise.all([cache, pictures].map((store) => store.forget((scope) => scope === id)));
    // Those on screen were drawn from the copies that are now gone.
    void queryClient.resetQueries({ queryKey: [id, "picture"] });
    await AsyncStorage.setItem(key, String(revision)).catch(() => undefined);
  }
}
