import { ROOT_3 } from '@/utils/code/demand';
import { choice, labelled } from '@/utils/form/fields';

export const SYSTEMS = labelled({ '120/240': '120/240 V', '208Y/120': '208Y/120 V' });
export type System = (typeof SYSTEMS)[number]['value'];

export const systemField = choice('Service voltage', SYSTEMS, { default: '120/240' });

export const isThreePhase = (system: System) => system === '208Y/120';

/** What volt-amps are divided by to give amps, and the words for it. */
export const divisorOf = (system: System) =>
  isThreePhase(system)
    ? { volts: 208 * ROOT_3, words: `(208 V × ${ROOT_3})` }
    : { volts: 240, words: '240 V' };
