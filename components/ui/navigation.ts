import { type Href, router } from 'expo-router';

import { shielded } from './TapShield';

export const goTo: (href: Href) => void = shielded((href) => router.navigate(href));

export const goBack: () => void = shielded(() => router.back());
