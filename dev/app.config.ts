import type { ExpoConfig } from 'expo/config';

import branding from '../branding.json';

export default {
  name: branding.name,
  // A development build opens only the URL scheme that is derived from its own slug.
  slug: branding.slug,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { lang: 'de' },
} satisfies ExpoConfig;
