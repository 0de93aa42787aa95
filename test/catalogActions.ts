import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, press } from './renderApp';

export async function searchFor(query: string): Promise<void> {
  await enterText('Suchbegriff', query);
  await act(async () => fireEvent(screen.getByLabelText('Suchbegriff'), 'submitEditing'));
}

/** Opens the chip's sheet and selects the option. */
export async function selectOption(chipName: RegExp, optionName: RegExp): Promise<void> {
  await press(chipName);
  await press(optionName, 'radio');
}

/** Searches for a title from the search tab and opens its details. */
export async function openTitle(title: string): Promise<void> {
  await searchFor(title);
  await press(new RegExp(`^${title}[,:]`));
}
