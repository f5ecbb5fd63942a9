import assert from "node:assert/strict";
import { test } from "node:test";

import { readRouteName } from "./routeName.js";

test("a name has 1 to 80 characters, and an emoji is one", () => {
  assert.deepEqual(readRouteName(" \n"), { problem: "required" });
  assert.deepEqual(readRouteName("a".repeat(81)), { problem: "too_long" });
  assert.deepEqual(readRouteName("🗻".repeat(80)), { value: "🗻".repeat(80) });
});

test("a name is trimmed and put on one line, and otherwise kept", () => {
  assert.deepEqual(readRouteName(" Sass & <Pordoi>\n1/2\u0000"), {
    value: "Sass & <Pordoi> 1/2",
  });
});
