// In a browser the app runs only while its page is open, and the page already
// says everything that a notice would.
export const canAskToNotify = async () => false;

export async function askToNotify() {}

export async function notify() {}

export async function withdrawNotice() {}
