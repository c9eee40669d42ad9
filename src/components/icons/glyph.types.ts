import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

export type GlyphProps = { name: IconName; tone: Tone; size: number };
