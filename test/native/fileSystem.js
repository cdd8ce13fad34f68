import {Buffer} from 'node:buffer';
import path from 'node:path';

/** react-native-fs in memory. It has only the fast `base64` mode. */
export function createFileSystem() {
  const caches = '/Downbook app/Caches';
  const folders = new Set([caches]);
  const files = new Map();
  const paths = () => [...folders, ...files.keys()];

  function mustExist(target) {
    if (!paths().includes(target)) {
      throw new Error(`ENOENT: ${target}`);
    }
  }

  function mustBeBase64(encoding) {
    if (encoding !== 'base64') {
      throw new Error(`The ${encoding} mode is too slow for an export.`);
    }
  }

  return {
    files,
    CachesDirectoryPath: caches,
    async mkdir(folder) {
      for (let at = folder; at !== caches; at = path.posix.dirname(at)) {
        folders.add(at);
      }
    },
    async readdir(folder) {
      mustExist(folder);
      return paths()
        .filter(entry => path.posix.dirname(entry) === folder)
        .map(entry => path.posix.basename(entry));
    },
    async stat(file) {
      mustExist(file);
      return {size: files.get(file).length};
    },
    async readFile(file, encoding) {
      mustExist(file);
      mustBeBase64(encoding);
      return files.get(file).toString('base64');
    },
    async writeFile(file, contents, encoding) {
      mustExist(path.posix.dirname(file));
      mustBeBase64(encoding);
      files.set(file, Buffer.from(contents, 'base64'));
    },
    async unlink(target) {
      mustExist(target);
      for (const entry of paths()) {
        if (`${entry}/`.startsWith(`${target}/`)) {
          folders.delete(entry);
          files.delete(entry);
        }
      }
    },
  };
}
