import { create } from "zustand";

/** Written by the connection check alone. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

/** False while the server can't be reached, whatever the device says about its network. */
export function useOnline(): boolean {
  return useConnection((state) => state.online);
}
