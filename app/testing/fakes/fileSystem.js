import { Buffer } from "node:buffer";

import { hardware } from "./hardware";

export const Paths = { cache: "file:///cache" };

export class File {
  constructor(folder, name) {
    this.uri = `${folder}/${name}`;
  }

  create({ overwrite = false } = {}) {
    if (hardware.files.has(this.uri) && !overwrite) {
      throw new Error("The file already exists");
    }
    hardware.files.set(this.uri, Buffer.alloc(0));
  }

  write(content, { encoding = "utf8" } = {}) {
    hardware.files.set(this.uri, Buffer.from(content, encoding));
  }
}
