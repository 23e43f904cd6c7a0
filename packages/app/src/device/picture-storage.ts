import { Directory, File, Paths } from "expo-file-system";
import { dataAddress } from "./data-address";

/** An address that can be drawn, or in a browser the bytes themselves. */
export type PictureSource = string | Blob;

export interface PictureBytes {
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A name holds only letters, digits, dots, dashes and underscores. */
export interface PictureStorage {
  names(): Promise<string[]>;
  read(name: string): Promise<PictureSource | undefined>;
  write(name: string, picture: PictureBytes): Promise<PictureSource>;
  remove(names: string[]): Promise<void>;
  /** For a picture that could not be stored. */
  inMemory(picture: PictureBytes): PictureSource;
}

/** No backup takes the cache folder. */
function folder(): Directory {
  return new Directory(Paths.cache, "pictures");
}

export const pictureStorage: PictureStorage = {
  async names() {
    const entries = folder().exists ? folder().listAsRecords() : [];
    return entries.map(({ uri }) => uri.slice(uri.lastIndexOf("/") + 1));
  },
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : undefined;
  },
  async write(name, { bytes }) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
    return file.uri;
  },
  async remove(names) {
    for (const name of names) {
      const file = new File(folder(), name);
      if (file.exists) file.delete();
    }
  },
  inMemory: dataAddress,
};
