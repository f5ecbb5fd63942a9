/** A click that no pointer made comes from a keyboard or a screen reader. */
export default function assistiveProps(onActivate) {
  return { onClick: (event) => event.detail === 0 && onActivate() };
}
