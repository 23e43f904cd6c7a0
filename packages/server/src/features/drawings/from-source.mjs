// Tests and benchmarks run the server's TypeScript unbundled, which a bare thread cannot load.
import { register } from "tsx/esm/api";

register();
export default (await import(new URL("./thread.ts", import.meta.url).href)).default;
