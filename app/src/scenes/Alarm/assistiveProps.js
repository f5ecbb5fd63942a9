/** A screen reader cannot hold, so its double tap calls `onActivate` instead. */
export default function assistiveProps(onActivate) {
  return {
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: onActivate,
  };
}
