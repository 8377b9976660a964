import { Image } from 'expo-image';

export const forgetImagesInMemory = () => Image.clearMemoryCache();

export const eraseStoredImages = () => Image.clearDiskCache();
