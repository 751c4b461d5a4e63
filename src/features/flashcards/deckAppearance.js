import {getAccentName} from '../../config/theme';

const APPEARANCES_BY_KIND = {
  all: {title: 'All my words', icon: 'cards', fill: 'primary'},
  latest: {title: 'Latest lesson', icon: 'history', fill: 'green'},
  starred: {title: 'Starred phrases', icon: 'star', fill: 'gold'},
  missed: {title: 'Most missed', icon: 'target', fill: 'coral'},
};

/**
 * @param {import('../../domain/decks').Deck} deck
 * @returns {{title: string, icon: string, fill: import('../../config/theme').ColorName}}
 */
export function getDeckAppearance({kind, unit}) {
  return unit
    ? {title: unit.title, icon: unit.icon, fill: getAccentName(unit.order - 1)}
    : APPEARANCES_BY_KIND[kind];
}

export const EMPTY_DECK_TEXT = 'Finish a lesson to fill this deck';
