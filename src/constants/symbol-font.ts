import regular from 'expo-symbols/androidWeights/regular';

export const symbolFont: Record<string, number> = { [regular.name]: regular.font };
