import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { SetupError } from "../../support/setup-error";
import { accountFor, type Account } from "./account";
import {
  clusterFolder,
  clusterUrl,
  createCluster,
  prepareDataDir,
  storedMajor,
} from "./cluster-folder";
import { hasRoom, tendReserve } from "./disk-reserve";
import { lockFolder } from "./folder-lock";
import {
  findPostmaster,
  freePort,
  startPostmaster,
  stopPostmaster,
  type Installation,
} from "./postmaster";
import { findPrograms } from "./programs";
import { reachRunning } from "./reach-running";

export interface PrivateCluster {
  url: string;
  /** Whether its disk has room for writes. Unset where that is not ours to know. */
  hasRoom?: () => boolean;
  stop(): Promise<void>;
}

export interface ClusterOptions {
  dataDir: string;
  /** `bundled`, or a folder of PostgreSQL programs. Unset prefers the machine's own. */
  postgres?: string | undefined;
  /** Server settings for this run, each as `name=value`. */
  settings?: string[];
  /** Told when Postgres has died, before each attempt to bring it back. */
  onRestart?: () => void;
}

const START_ATTEMPTS = 10;
const WATCH_INTERVAL_MS = 1000;

/** Starts the data folder's own Postgres, creating it on first use, and keeps it running. */
export async function startPrivateCluster(options: ClusterOptions): Promise<PrivateCluster> {
  const dataDir = path.resolve(options.dataDir);
  const account = await accountFor(clusterFolder(dataDir).root);
  await prepareDataDir(dataDir, account);
  const lock = await lockFolder(dataDir, account);
  if (!lock) {
    throw new SetupError(
      `Another aiwiki is using ${dataDir}. Stop it, or choose another --data-dir.`,
    );
  }
  try {
    const installation = await install({ ...options, dataDir }, account);
    // A server that was killed leaves its Postgres running.
    await stopPostmaster(installation);
    await tendReserve(installation.folder);
    const port = await startOnFreePort(installation);
    const stopWatching = keepRunning(installation, port, options.onRestart);
    let stopping: Promise<void> | undefined;
    return {
      url: await clusterUrl(installation.folder, port),
      hasRoom: () => hasRoom(installation.folder),
      stop: () =>
        (stopping ??= stopWatching()
          .then(() => stopPostmaster(installation))
          .then(lock.release)),
    };
  } catch (error) {
    await lock.release();
    throw error;
  }
}

/** For one-off commands: shares a running server's Postgres, or else starts it for the while. */
export async function borrowPrivateCluster(options: ClusterOptions): Promise<PrivateCluster> {
  // A folder that cannot be read is explained by the attempt to start.
  const running = await reachRunning(clusterFolder(options.dataDir)).catch(() => undefined);
  return running ?? startPrivateCluster(options);
}

async function install(options: ClusterOptions, account: Account): Promise<Installation> {
  const { dataDir, postgres, settings = [] } = options;
  const folder = clusterFolder(dataDir);
  const major = await storedMajor(folder);
  const programs = await findPrograms({ account, choice: postgres, major, copyDir: dataDir });
  if (major === undefined) await createCluster(dataDir, programs, account);
  return { folder, programs, account, settings };
}

/** Retries because the port can be taken meanwhile, and a killed Postgres's workers exit late. */
async function startOnFreePort(installation: Installation): Promise<number> {
  for (let attempt = 1; ; attempt++) {
    const port = await freePort();
    try {
      await startPostmaster(installation, port);
      return port;
    } catch (error) {
      if (attempt === START_ATTEMPTS) throw error;
      await sleep(attempt * 100);
      await stopPostmaster(installation);
    }
  }
}

/** Tends the disk, and brings a dead Postgres back on the port where the server's pool looks for it. */
function keepRunning(
  installation: Installation,
  port: number,
  onRestart: ClusterOptions["onRestart"],
): () => Promise<void> {
  const stopped = new AbortController();
  async function watch(): Promise<void> {
    const pause = { signal: stopped.signal, ref: false };
    while (await sleep(WATCH_INTERVAL_MS, true, pause).catch(() => false)) {
      await tendReserve(installation.folder);
      if (await findPostmaster(installation.folder).catch(() => "unknown")) continue;
      onRestart?.();
      await startPostmaster(installation, port).catch(() => undefined);
    }
  }
  const watching = watch();
  return () => {
    stopped.abort();
    return watching;
  };
}
