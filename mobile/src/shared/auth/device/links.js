import * as Linking from 'expo-linking';

export const takeLaunchLink = () => Linking.getInitialURL();

export function watchLinks(onLink) {
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}
