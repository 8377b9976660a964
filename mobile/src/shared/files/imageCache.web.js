// expo-image keeps no cache in a browser, so the first bundle can do without it.
export const forgetImagesInMemory = () => {};

export const eraseStoredImages = () => {};
