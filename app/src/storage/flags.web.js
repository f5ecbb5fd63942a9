export const hasFlag = (name) => localStorage.getItem(name) !== null;

export const setFlag = (name) => localStorage.setItem(name, "");
