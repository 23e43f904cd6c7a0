import { posix } from "node:path";
import { FILES_FOLDER } from "@aiwiki/protocol/export-format";
import type { Document } from "./document";
import { type LinkTargets, readDestination } from "./link-targets";
import { type LocalFile, MARKDOWN_EXTENSION, PICTURE_EXTENSION } from "./source";

/** What a page calls a file, and that file, unless it is missing. */
export interface FileMention {
  name: string;
  file: LocalFile | undefined;
}

const EXPORTED_PATH = new RegExp(`^(?:\\.\\./)*${FILES_FOLDER}/[^/]+(?<!\\.md)$`);

/** With no extension, or that of a page, it may mean a page. */
function isFileName(path: string): boolean {
  return /\.(?!html?$)(?=\d*[a-z])[a-z\d]{1,10}$/i.test(path) && !MARKDOWN_EXTENSION.test(path);
}

function depthOf({ path }: LocalFile): number {
  return path.split("/").length;
}

/** Finds the file that a page means. It knows only the source's own list, so no path leads outside. */
export class FileTargets {
  readonly #byPath = new Map<string, LocalFile>();
  /** By the last names of the path, in lower case. Those nearest the top come first. */
  readonly #byEnding = new Map<string, LocalFile[]>();
  readonly #pages: LinkTargets;
  readonly #isVault: boolean;

  constructor(files: readonly LocalFile[], pages: LinkTargets, isVault: boolean) {
    this.#pages = pages;
    this.#isVault = isVault;
    for (const file of files.toSorted((a, b) => depthOf(a) - depthOf(b))) {
      this.#byPath.set(file.path, file);
      const names = file.path.toLowerCase().split("/");
      for (const start of names.keys()) {
        const ending = names.slice(start).join("/");
        const others = this.#byEnding.get(ending);
        if (others) others.push(file);
        else this.#byEnding.set(ending, [file]);
      }
    }
  }

  #endingWith(path: string): LocalFile[] {
    return this.#byEnding.get(path.replace(/^\//, "").toLowerCase()) ?? [];
  }

  /** Notes are often written on a disk that is blind to case. */
  #at(folder: string, path: string): LocalFile | undefined {
    const whole = posix.join(path.startsWith("/") ? "." : folder, path);
    const [alike] = this.#endingWith(whole);
    return this.#byPath.get(whole) ?? (alike?.path.length === whole.length ? alike : undefined);
  }

  /** As Obsidian does: beside the note, or else anywhere. */
  #named(name: string, from: Document): LocalFile | undefined {
    return (
      this.#at(posix.dirname(from.path), name) ?? this.#at(".", name) ?? this.#endingWith(name)[0]
    );
  }

  #atPath(path: string, from: Document): LocalFile | undefined {
    if (this.#isVault) return this.#named(path, from);
    const beside = this.#at(posix.dirname(from.path), path);
    if (beside || !PICTURE_EXTENSION.test(path)) return beside;
    // A site may serve a.md as a/, and its pictures from a folder such as static/.
    const [only, other] = this.#endingWith(path);
    return this.#at(from.place, path) ?? (other ? undefined : only);
  }

  /** For the address in a link, an image or a tag. Null where it means no file. */
  ofDestination(destination: string, from: Document): FileMention | null {
    const name = readDestination(destination)?.path.replaceAll("\\", "/");
    if (!name) return null;
    // An export writes whole, exact paths. Any other was text in its wiki, and stays so.
    if (from.exported) {
      const file = this.#byPath.get(posix.join(posix.dirname(from.path), name));
      const isMeant = file ? !name.startsWith("/") : EXPORTED_PATH.test(name);
      return isMeant ? { name, file } : null;
    }
    const file = this.#atPath(name, from);
    if (file && isFileName(name)) return { name, file };
    const mayBeFile = file !== undefined || isFileName(name);
    return mayBeFile && !this.#pages.ofDestination(destination, from) ? { name, file } : null;
  }

  /** For `[[name]]` and `![[name]]`. Only the latter can be missing, since `[[Node.js]]` may mean a page. */
  ofName(reference: string, isEmbed: boolean, from: Document): FileMention | null {
    const name = reference.replace(/#.*/, "").trim();
    if (from.exported || !/\.\w+$/.test(name)) return null;
    const file = this.#named(name, from);
    const isMissing = (): boolean =>
      isEmbed && isFileName(name) && !this.#pages.ofName(reference, from);
    return file || isMissing() ? { name, file } : null;
  }
}
