import secrets from "~/storage/secrets";

// The system may end the app while its operator is on a call.
export default {
  getItem: secrets.read,
  setItem: secrets.write,
  removeItem: secrets.remove,
};
