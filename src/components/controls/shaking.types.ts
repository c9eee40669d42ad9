import type { Ref } from 'react';
import type { ViewProps } from 'react-native';

export const SHAKE = { offsets: [-14, 12, -9, 6, -3, 0], stepMs: 55 };

export type Shaker = { shake: () => void };

export type ShakingProps = ViewProps & { ref: Ref<Shaker> };
