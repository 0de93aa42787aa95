import type { Scene } from './scene';
import { accountScenes } from './scenes/account';
import { cardScenes } from './scenes/cards';
import { demoAccountScenes } from './scenes/demoAccount';
import { failureScenes } from './scenes/failures';
import { reservationScenes } from './scenes/reservation';
import { searchScenes } from './scenes/search';
import { settingsScenes } from './scenes/settings';
import { titleScenes } from './scenes/title';
import { wishlistScenes } from './scenes/wishlist';

export const SCENES: Scene[] = [
  ...searchScenes,
  ...titleScenes,
  ...reservationScenes,
  ...wishlistScenes,
  ...accountScenes,
  ...cardScenes,
  ...demoAccountScenes,
  ...settingsScenes,
  ...failureScenes,
];
