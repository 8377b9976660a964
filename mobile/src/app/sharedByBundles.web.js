// What two of the web build's later bundles both need. Naming it here puts it in the first bundle,
// unrun. Otherwise Metro gives it a script, and its runtime another, and the launch waits for both.
export { Linking, Touchable } from 'react-native';
export { scalesFor } from '../shared/charts/geometry';
