import type { Scene } from './scene';
import { searchScenes } from './scenes/search';
import { settingsScenes } from './scenes/settings';
import { titleScenes } from './scenes/title';
import { wishlistScenes } from './scenes/wishlist';

export const SCENES: Scene[] = [
  ...searchScenes,
  ...titleScenes,
  ...wishlistScenes,
  ...settingsScenes,
];
