import { Buffer } from "node:buffer";

import { hardware } from "./hardware";

export const Paths = { cache: "file:///cache", document: "file:///documents" };

export class File {
  constructor(folder, name) {
    this.uri = `${folder}/${name}`;
  }

  get exists() {
    return hardware.files.has(this.uri);
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) {
      throw new Error("The file already exists");
    }
    hardware.files.set(this.uri, Buffer.alloc(0));
  }

  write(content, { encoding = "utf8" } = {}) {
    hardware.files.set(this.uri, Buffer.from(content, encoding));
  }
}
