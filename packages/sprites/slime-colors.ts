/** By the API's color index. `swatch` is the base tone of the body sprite. */
export const SLIME_COLORS = [
  { name: 'green', swatch: '#63d381' },
  { name: 'teal', swatch: '#45cfc0' },
  { name: 'blue', swatch: '#66b4f5' },
  { name: 'indigo', swatch: '#868af5' },
  { name: 'purple', swatch: '#bf84ee' },
  { name: 'pink', swatch: '#fa8cb8' },
  { name: 'red', swatch: '#f26a62' },
  { name: 'orange', swatch: '#faa13f' },
  { name: 'yellow', swatch: '#f7d640' },
  { name: 'white', swatch: '#d2dae8' },
] as const;
