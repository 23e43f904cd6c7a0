import { create } from "zustand";

interface Connection {
  /** Written by the connection check alone. */
  online: boolean;
  /** A stored reply stood in for a read, so the next check that gets through refreshes everything. */
  behind: boolean;
}

export const useConnection = create<Connection>(() => ({ online: true, behind: false }));

/** False while the server can't be reached, whatever the device says about its network. */
export function useOnline(): boolean {
  return useConnection((state) => state.online);
}
