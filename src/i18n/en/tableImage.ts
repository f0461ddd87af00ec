export const tableImage = {} as const;
