export const MESSAGE_ICONS = { kudos: 'heart', nudge: 'hand-left' } as const;

export const MESSAGE_GLYPHS = { kudos: 'glyph/heart', nudge: 'glyph/bell' } as const;
