export type CoverMethod = 'direct-burial' | 'mc-mi' | 'rmc-imc' | 'pvc-other';
export type CoverCircuit = 'residential-gfci' | 'low-voltage';

/** Inches of cover; null where the wiring must be in a raceway. */
type Depth = number | null;

export type CoverRow = { location: string; label: string; maxVolts: number } & Record<
  CoverMethod,
  Depth
> &
  Record<CoverCircuit, { cable: Depth; raceway: Depth }>;

export const COVER_METHODS: Record<CoverMethod, string> = {
  'direct-burial': 'Direct burial (UF, USE)',
  'mc-mi': 'MC or MI cable for burial',
  'rmc-imc': 'Rigid or IMC',
  'pvc-other': 'PVC or other raceway',
};

export const COVER_CIRCUITS: Record<CoverCircuit, { label: string; maxVolts: number }> = {
  'residential-gfci': { label: 'Dwelling GFCI circuit, 120 V and 20 A at most', maxVolts: 120 },
  'low-voltage': { label: 'Irrigation or landscape lights, 30 V at most', maxVolts: 30 },
};
