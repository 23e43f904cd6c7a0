import { byteLength, firstCharacters } from "@aiwiki/protocol/text";

// Forbidden by some file system, or special in a link's address or to Obsidian.
const UNSAFE = /[<>:"/\\|?*#%^[\]`\s\p{Cc}\p{Cn}\p{Bidi_Control}]+/gu;
// Windows keeps these for devices, whatever follows a dot. An import leaves out the last two.
const RESERVED =
  /^(?:con|prn|aux|nul|conin\$|conout\$|(?:com|lpt)[\d¹²³]|node_modules|__macosx)(?= *(?:\.|$))/i;

function cut(text: string, bytes: number): string {
  let name = firstCharacters(text, bytes);
  for (let count = bytes - 1; byteLength(name) > bytes && count > 0; count -= 1) {
    name = firstCharacters(name, count);
  }
  return name.replace(/[. ]+$/, "");
}

/** Disks may be blind to case, and to how an accent is encoded. */
function diskKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize("NFD");
}

/**
 * Names the nodes of one folder. A name, without its ".md", is legal on Windows, macOS and Linux,
 * and takes about `bytes` bytes at most.
 */
export function createFolderNamer(): (title: string, bytes: number) => string {
  const taken = new Set<string>();
  const repeats = new Map<string, number>();

  return function nameFor(title, bytes) {
    const safe = title.replace(UNSAFE, " ").replace(/^[. ]+/, "");
    const base = (cut(safe, bytes) || cut("Untitled", bytes)).replace(RESERVED, "$&_");
    let name = base;
    // The folder of a node called "A.md" would collide with the file of one called "A".
    while (taken.has(diskKey(name)) || taken.has(diskKey(`${name}.md`))) {
      const repeat = (repeats.get(diskKey(base)) ?? 1) + 1;
      repeats.set(diskKey(base), repeat);
      name = `${base} (${repeat})`;
    }
    taken.add(diskKey(name)).add(diskKey(`${name}.md`));
    return name;
  };
}
