import { hardware } from "./hardware";

export function defineTask(name, executor) {
  hardware.definedTasks.set(name, executor);
}
