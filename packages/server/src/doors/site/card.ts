// A card is the picture that stands for a page where its address is shared.

export const CARD_SIZE = { width: 1200, height: 630 };

export interface CardText {
  wikiSlug: string;
  wikiTitle: string;
  parentTitle: string;
  title: string;
}
