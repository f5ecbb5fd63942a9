/** Phones already press whatever has the focus when the space bar is hit. */
export default function spaceBarProps() {
  return null;
}
