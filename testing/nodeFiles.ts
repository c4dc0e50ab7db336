import * as fs from 'node:fs';

/** Calls of react-native-fs. As on iOS, a copy or a move never lands on a file that is there. */
export const nodeFiles = {
  exists: async (file) => fs.existsSync(file),
  stat: async (file) => fs.statSync(file),
  readdir: async (folder) => fs.readdirSync(folder),
  readFile: async (file, encoding = 'utf8') => fs.readFileSync(file, encoding),
  unlink: async (file) => fs.unlinkSync(file),
  copyFile: async (from, into) => fs.copyFileSync(from, into, fs.constants.COPYFILE_EXCL),
  async moveFile(from, into) {
    if (fs.existsSync(into)) throw new Error(`${into} is there already`);
    fs.renameSync(from, into);
  },
};
