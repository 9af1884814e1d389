export type ProBenefit = 'items' | 'history' | 'teams' | 'cards';
