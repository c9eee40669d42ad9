import { router } from 'expo-router';

/** Back, or Home when the screen was opened by a link. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
