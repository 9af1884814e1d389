export const PLANT_STAGES = [0, 1, 2, 3, 4] as const;
export const MATURE_STAGE = 4;
