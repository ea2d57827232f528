/** A slot of a receptacle's face, in a circle of radius 1: a ground's center, or a blade's lines. */
export type Slot = { role: string; position: string; center?: number[]; lines?: number[][] };

export type Entry = {
  title: string;
  subtitle?: string;
  /** Label and value. */
  facts?: [string, string][];
  face?: Slot[];
};

export type Reference = {
  /** What a reader must know before using the figures. */
  notes: string[];
  sections: { title: string; citation?: string; entries: Entry[] }[];
};
