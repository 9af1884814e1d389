export const FONT_ASSETS = {
  Galmuri11: require('galmuri/dist/Galmuri11.ttf'),
  'Galmuri11-Bold': require('galmuri/dist/Galmuri11-Bold.ttf'),
};
