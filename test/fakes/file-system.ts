/** Every file of the app, by its path. */
export const files = new Map();

export const Paths = { cache: 'cache' };

export class File {
  uri;

  constructor(...parts) {
    this.uri = parts.join('/');
  }

  get size() {
    return files.get(this.uri).length;
  }

  create() {
    files.set(this.uri, Buffer.alloc(0));
  }

  async write(content) {
    files.set(this.uri, Buffer.from(content));
  }

  async bytes() {
    return files.get(this.uri);
  }
}

export class Directory {
  paths;

  constructor(...parts) {
    this.paths = [...files.keys()].filter((path) => path.startsWith(`${parts.join('/')}/`));
  }

  get exists() {
    return this.paths.length > 0;
  }

  delete() {
    for (const path of this.paths) files.delete(path);
  }
}
