// react-native-web's announcer does nothing. Screen readers follow only a live
// region that was there before it changed, so this one is made at load. The
// closed shadow root keeps its copy of a sentence out of the page's own text.
const host = document.createElement("div");
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
Object.assign(host.style, {
  position: "fixed",
  top: 0,
  width: "1px",
  height: "1px",
  overflow: "hidden",
  clipPath: "inset(50%)",
});
host.attachShadow({ mode: "closed" }).append(region);
document.body.append(host);

export function announce(text) {
  // A new node each time, so that the same words are said again.
  const line = document.createElement("p");
  line.textContent = text;
  region.replaceChildren(line);
}
