/** Newest first. */
export const EDITIONS = ['2014', '2008'] as const;
export type Edition = (typeof EDITIONS)[number];

export const isEdition = (year: unknown): year is Edition =>
  EDITIONS.some((edition) => edition === year);
