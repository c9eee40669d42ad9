// Nothing in a browser uses the gesture library, which is large.
export { View as GestureRoot } from 'react-native';
