import { File, Paths } from "expo-file-system";

// Files rather than secrets: iOS keeps its keychain across a reinstall, which
// is just when it forgets the permissions that these flags are about.
const fileOf = (name) => new File(Paths.document, `${name}.flag`);

export const hasFlag = (name) => fileOf(name).exists;

export const setFlag = (name) => fileOf(name).create({ overwrite: true });
