// react-native-web would draw a small switch, with a teal thumb when on.
export const switchThumb = (color) => ({
  thumbColor: color,
  activeThumbColor: color,
  style: { height: 26, width: 48 },
});
