import type { Inputs, Note } from '@/types/outcome';
import { certain } from '@/utils/arithmetic';
import { egcTableSize } from '@/utils/code/grounding';
import { ALL_SIZES, areaOf, isSmaller, largestOf, roundUp } from '@/utils/code/wire';
import { choice, rows, toggle } from '@/utils/form/fields';
import { numberIn } from '@/utils/form/number';
import { show } from '@/utils/format/quantity';
import { shortWireName, sizeName, wireName } from '@/utils/format/wire';
import { joined, listOf } from '@/utils/format/words';
import { defineTool } from '../define';
import { METALS } from '../wireFields';
import type { Worksheet } from '../worksheet';
import { circuitOptionFields, deviceField, FIXED_WIRING, hotWireFields } from './circuitFields';
import { groundValues, sizeEquipmentGround } from './equipmentGround';
import { circuitNotes, noteFaultCurrent, sizeNotes } from './groundNotes';
import { writeGroundSteps } from './groundWriteUp';
import { MAX_GROUNDING_ROWS, noteAluminum } from './supply';

const SMALLEST_IN_TRAY = '4';

function summarize({ deviceAmps, circuitSize, circuit }: Inputs) {
  const amps = numberIn(deviceAmps, 'amps');
  const size = ALL_SIZES.find((listed) => listed === circuitSize);
  return joined([
    amps !== undefined && show(amps, 'amps'),
    size && sizeName(size),
    FIXED_WIRING.find(({ value }) => value === circuit)?.label,
  ]);
}

/** One note for each id, naming the circuits that it is about. */
function noteByCircuit(notesOfEach: Note[][], work: Worksheet) {
  const all = notesOfEach.flatMap((notes, i) =>
    notes.map((note) => ({ note, number: `${i + 1}` })),
  );
  for (const id of new Set(all.map(({ note }) => note.id))) {
    const alike = all.filter(({ note }) => note.id === id);
    const sentences = [...new Set(alike.map(({ note }) => note.text))].map((text) => {
      const numbers = alike.filter(({ note }) => note.text === text).map(({ number }) => number);
      return `${numbers.length > 1 ? 'Circuits' : 'Circuit'} ${listOf(numbers)}: ${text}`;
    });
    work.note({ ...certain(alike[0]).note, text: sentences.join(' ') });
  }
}

export const egcShared = defineTool({
  moreHint: 'cable tray',
  fields: {
    circuits: rows(
      'Circuits',
      { deviceAmps: deviceField, ...hotWireFields, ...circuitOptionFields(FIXED_WIRING) },
      {
        noun: 'circuit',
        min: 1,
        max: MAX_GROUNDING_ROWS,
        help: 'All that share the raceway or tray',
        nameOf: (_circuits, index) => `Circuit ${index + 1}`,
        summaryOf: summarize,
      },
    ),
    egcMaterial: choice('Ground wire metal', METALS, {
      default: 'cu',
      help: 'The one wire that serves them all',
    }),
    cableTray: toggle('Single wire in cable tray', {
      more: true,
      help: 'It must be 4 AWG or larger',
    }),
  },

  compute({ circuits, egcMaterial: metal, cableTray }, nec, work) {
    const grounds = circuits.map((circuit, i) =>
      sizeEquipmentGround(circuit, metal, nec, (field, message) =>
        work.refuse(`circuits.${i}.${field}`, message),
      ),
    );
    grounds.forEach((ground, i) => {
      const named = (label: string) => `Circuit ${i + 1}. ${label}`;
      writeGroundSteps(ground, nec, {
        ...work,
        line: (label, ...rest) => work.line(named(label), ...rest),
        step: (label, ...rest) => work.step(named(label), ...rest),
      });
    });

    const sizingAmps = Math.max(...grounds.map((ground) => ground.sizingAmps));
    const table = egcTableSize(nec, sizingAmps, metal);
    const ceilingCmil = Math.max(...grounds.map((ground) => ground.ceilingCmil));
    const forLargestDevice = certain(roundUp(Math.min(areaOf(table.value), ceilingCmil)));
    const forCircuits = largestOf([forLargestDevice, ...grounds.map((ground) => ground.size)]);
    const largestDevice = `the largest device, ${show(sizingAmps, 'amps')}`;
    work.line(
      `Shared ground for ${largestDevice}`,
      shortWireName(forLargestDevice, metal),
      nec.cite.egcShared,
    );

    let why = `By ${nec.cite.egcShared}, ${largestDevice}, sets the size. Ratings are never added.`;
    if (forCircuits !== forLargestDevice) {
      const circuit = `circuit ${grounds.findIndex((ground) => ground.size === forCircuits) + 1}`;
      work.line(`Raised for ${circuit}`, shortWireName(forCircuits, metal), nec.cite.egcUpsizing);
      why = `The upsized hot wires of ${circuit} set the size, by ${nec.cite.egcUpsizing}.`;
    }
    const size =
      cableTray && isSmaller(forCircuits, SMALLEST_IN_TRAY) ? SMALLEST_IN_TRAY : forCircuits;
    if (size !== forCircuits) {
      work.line('Raised for the cable tray', shortWireName(size, metal), nec.cite.trayGround);
      work.inform(
        'tray-minimum',
        'A single ground wire in cable tray is at least 4 AWG.',
        nec.cite.trayGround,
      );
      why = `The cable tray minimum in ${nec.cite.trayGround} sets the size.`;
    }

    noteByCircuit(
      grounds.map((ground) => [
        ...circuitNotes(ground, nec),
        ...(ground.size === size ? sizeNotes(ground, nec) : []),
      ]),
      work,
    );
    noteAluminum([metal], nec, work);
    noteFaultCurrent(nec, work);
    return {
      values: { size, sizingAmps, tableSize: table.value, circuits: grounds.map(groundValues) },
      answer: wireName(size, metal),
      why,
      verdict: grounds.some((ground) => ground.hotWires === 'undersized') ? 'caution' : undefined,
      reference: nec.cite.egcShared,
    };
  },
});
