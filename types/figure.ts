export type ElectrodeType = 'rod' | 'water' | 'concrete' | 'steel' | 'ring' | 'other';

export type DrawnWire = { size: string; material: 'cu' | 'al' };

export type ElectrodeFigure = {
  kind: 'electrodes';
  equipment: string;
  supply: string;
  /** `from` is the index of the electrode that the wire starts at; blank is the equipment. */
  electrodes: { name: string; type: ElectrodeType; from?: number; wire: DrawnWire }[];
};

export type TapsFigure = {
  kind: 'taps';
  enclosure: string;
  taps: DrawnWire[];
  common: DrawnWire;
  electrode: { name: string; type: ElectrodeType };
};

/** A drawing of the job. `description` says the same in words. */
export type Figure = (ElectrodeFigure | TapsFigure) & { description: string };
