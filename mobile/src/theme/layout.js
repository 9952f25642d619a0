export const MIN_TOUCH_SIZE = 44;
export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const MAX_CONTENT_WIDTH = 720;
export const RADII = { tile: 12, control: 16, card: 20, button: 22, sheet: 24, pill: 999 };

/** The style of the centered column that holds a screen's header and content. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_PADDING,
};
