const contents = (module) => module.default;

/** Each file is a chunk of its own, fetched when it is first asked for. */
export default {
  border: () => import("@mountain-rescue/core/data/border.json").then(contents),
  places: () => import("@mountain-rescue/core/data/places.json").then(contents),
  outline: () =>
    import("@mountain-rescue/core/data/outline.json").then(contents),
};
