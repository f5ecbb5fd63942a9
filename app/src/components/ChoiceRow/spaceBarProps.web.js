/** On the web, React Native lets the space bar press buttons only. */
export default function spaceBarProps(onPress) {
  return {
    onKeyDown(event) {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress();
    },
  };
}
