export const AVATAR_SIZE = 28;
export const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + 8;
