import { firstCharacters } from "@aiwiki/protocol/text";

// Forbidden by some file system, or special in a link's address or to Obsidian.
const UNSAFE = /[<>:"/\\|?*#%^[\]`\s\p{Cc}\p{Cn}\p{Bidi_Control}]+/gu;
// Windows keeps these for devices, whatever follows a dot. An import leaves out the last two.
const RESERVED =
  /^(?:con|prn|aux|nul|conin\$|conout\$|(?:com|lpt)[\d¹²³]|node_modules|__macosx)(?= *(?:\.|$))/i;
const EXTENSION = /(?<=.)\.[a-z\d]{1,16}$/i;

function cut(text: string, bytes: number): string {
  let name = firstCharacters(text, bytes);
  for (let count = bytes - 1; Buffer.byteLength(name) > bytes && count > 0; count -= 1) {
    name = firstCharacters(name, count);
  }
  return name.replace(/[. ]+$/, "");
}

/** Disks may be blind to case, and to how an accent is encoded. */
function diskKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize("NFD");
}

function legalName(text: string, bytes: number): string {
  const safe = text.replace(UNSAFE, " ").replace(/^[. ]+/, "");
  return (cut(safe, bytes) || cut("Untitled", bytes)).replace(RESERVED, "$&_");
}

/**
 * Gives out the names within one folder. Each is legal on Windows, macOS and Linux, and takes about
 * `bytes` bytes at most, without its extension.
 */
export class FolderNames {
  readonly #taken: Set<string>;
  readonly #repeats = new Map<string, number>();

  constructor(taken: readonly string[] = []) {
    this.#taken = new Set(taken.map(diskKey));
  }

  /** Without ".md". The folder of a node called "A.md" would collide with the file of one called "A". */
  forNode(title: string, bytes: number): string {
    return this.#claim(legalName(title, bytes), ["", ".md"]);
  }

  forFile(name: string, bytes: number): string {
    const extension = EXTENSION.exec(name)?.[0] ?? "";
    return this.#claim(legalName(name.replace(EXTENSION, ""), bytes), [extension]) + extension;
  }

  #claim(base: string, endings: readonly string[]): string {
    let name = base;
    while (endings.some((ending) => this.#taken.has(diskKey(name + ending)))) {
      const key = diskKey(base + endings.join(""));
      const repeat = (this.#repeats.get(key) ?? 1) + 1;
      this.#repeats.set(key, repeat);
      name = `${base} (${repeat})`;
    }
    for (const ending of endings) this.#taken.add(diskKey(name + ending));
    return name;
  }
}
