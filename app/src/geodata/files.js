/** Each file is evaluated only when it is first asked for. */
export default {
  border: async () => require("@mountain-rescue/core/data/border.json"),
  places: async () => require("@mountain-rescue/core/data/places.json"),
  outline: async () => require("@mountain-rescue/core/data/outline.json"),
};
