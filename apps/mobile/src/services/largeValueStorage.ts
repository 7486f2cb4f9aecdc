import { Directory, File, Paths } from 'expo-file-system';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'large-values');
}

/** One file per value, for `deviceStorage` only. */
export const largeValueStorage = {
  readValue: (id: string): Promise<string | undefined> => new File(getDirectory(), id).text(),
  async writeValue(id: string, value: string): Promise<void> {
    getDirectory().create({ idempotent: true });
    new File(getDirectory(), id).write(value);
  },
  async removeValue(id: string): Promise<void> {
    const file = new File(getDirectory(), id);
    if (file.exists) file.delete();
  },
  async listValueIds(): Promise<string[]> {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
};
