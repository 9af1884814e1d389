/** In points: 1080 × 1350 pixels on a 3× screen, the 4:5 portrait that feeds show uncropped. */
export const CARD_SIZE = { width: 360, height: 450 };

export const CARD_FOOTER_HEIGHT = 111;

export const CARD_SCENE_HEIGHT = CARD_SIZE.height - CARD_FOOTER_HEIGHT;

/** A card is an image, so its colors are the same in light and dark mode. */
export const CARD_COLORS = {
  dark: '#161B3D',
  divider: '#2B3263',
  light: '#FFFFFF',
  muted: '#B4BCE6',
  success: '#9BE86F',
};
