// Hermes has neither a JIT nor Uint8Array.toBase64, and a first sync encodes tens of megabytes.
export { fromByteArray as toBase64, toByteArray as fromBase64 } from 'react-native-quick-base64';
