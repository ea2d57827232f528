import type { Answer } from '@/types/outcome';
import { certain } from '@/utils/arithmetic';
import type { Nec } from '@/utils/code/editions';
import { areaOf } from '@/utils/code/wire';
import { choice } from '@/utils/form/fields';
import { shortWireName, wireName } from '@/utils/format/wire';
import { defineTool } from '../define';
import { METALS } from '../wireFields';
import type { Worksheet } from '../worksheet';
import {
  type Circuit,
  circuitOptionFields,
  CORDS,
  deviceField,
  FIXED_WIRING,
  hotWireFields,
  isSmallCord,
  notCopperInCord,
} from './circuitFields';
import { checkCircuit, groundValues, sizeEquipmentGround } from './equipmentGround';
import { noteFaultCurrent } from './groundNotes';
import { writeUpGround } from './groundWriteUp';
import { noteAluminum } from './supply';

function cordGround(circuit: Circuit, nec: Nec, work: Worksheet<keyof Circuit>): Answer {
  const egcCount = checkCircuit(circuit, nec, work.refuse);
  const size = certain(circuit.circuitSize);
  work.line('Same as the hot wire', shortWireName(size, 'cu'), nec.cite.egcCord);
  noteFaultCurrent(nec, work);
  return {
    values: {
      size,
      requiredCmil: areaOf(size),
      governedBy: 'cord',
      ratio: 1,
      egcCount,
      tableSize: null,
      sizingAmps: null,
      baselineSize: null,
      baselineSets: null,
      alternateSize: null,
      sizeAt60C: null,
    },
    answer: wireName(size, 'cu'),
    why: `By ${nec.cite.egcCord}, the ground of a small cord or fixture wire matches its hot wires.`,
    reference: nec.cite.egcCord,
  };
}

export const egc = defineTool({
  moreHint: 'parallel sets, motor, tap, cord, load',
  fields: {
    deviceAmps: deviceField,
    egcMaterial: choice('Ground wire metal', METALS, {
      default: 'cu',
      help: 'The wire being sized',
      rejects: notCopperInCord,
    }),
    ...hotWireFields,
    ...circuitOptionFields([...FIXED_WIRING, ...CORDS]),
  },

  compute({ egcMaterial, ...circuit }, nec, work) {
    if (isSmallCord(circuit)) return cordGround(circuit, nec, work);
    const ground = sizeEquipmentGround(circuit, egcMaterial, nec, work.refuse);
    const headline = writeUpGround(ground, nec, work);
    noteAluminum([egcMaterial], nec, work);
    noteFaultCurrent(nec, work);
    return { values: groundValues(ground), ...headline, reference: ground.table.citation };
  },
});
