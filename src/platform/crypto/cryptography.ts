import QuickCrypto from 'react-native-quick-crypto';

import { type NodeStyleLibrary, nodeStyleCryptography } from './node-style-cryptography';

// The library mirrors node:crypto but declares its own Buffer type.
export const cryptography = nodeStyleCryptography(QuickCrypto as unknown as NodeStyleLibrary);
