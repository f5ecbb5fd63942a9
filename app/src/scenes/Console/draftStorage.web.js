// It outlives a reload, belongs to one tab, and leaves nothing on a shared desk.
export default window.sessionStorage;
