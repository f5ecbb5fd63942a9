import en from "./locales/en";
import it from "./locales/it";

/** Every key, with the values that its text takes. */
const shapeOf = (node) =>
  typeof node === "string"
    ? [...new Set(node.match(/{{\w+/g))].sort()
    : Object.fromEntries(
        Object.entries(node).map(([key, child]) => [key, shapeOf(child)]),
      );

test("English and Italian have the same keys and placeholders", () => {
  expect(shapeOf(it)).toEqual(shapeOf(en));
});
