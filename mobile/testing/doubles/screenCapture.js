/** For tests: whether Android's window is secure, and so blank in the app switcher. */
export const appWindow = { secure: false };

export async function preventScreenCaptureAsync() {
  appWindow.secure = true;
}

export async function allowScreenCaptureAsync() {
  appWindow.secure = false;
}
