import { ampacity } from './ampacity/ampacity';
import { derating } from './ampacity/derating';
import { dwellingService } from './ampacity/dwellingService';
import { wireSize } from './ampacity/wireSize';
import { corner } from './bending/corner';
import { compoundOffset, offset, parallelSpacing } from './bending/offsets';
import { bendRadius } from './bending/radius';
import { saddle } from './bending/saddle';
import { segment } from './bending/segment';
import { cabinetSpace, gutterSpace, motorSpace } from './boxes/bendingSpace';
import { boxCapacity } from './boxes/boxCapacity';
import { boxFill } from './boxes/boxFill';
import { conduitFill, conduitMaxWires, conduitSize } from './conduit/conduitTools';
import type { Tool } from './define';
import { dwellingOptional, multifamilyOptional } from './dwelling/optional';
import { rangeBranch, rangeDemand } from './dwelling/ranges';
import {
  dwellingNeutral,
  dwellingStandard,
  multifamilyNeutral,
  multifamilyStandard,
} from './dwelling/standard';
import { bondingJumper } from './grounding/bondingJumper';
import { egc } from './grounding/egc';
import { egcShared } from './grounding/egcShared';
import { gec } from './grounding/gec';
import { gecDc } from './grounding/gecDc';
import { gecTaps } from './grounding/gecTaps';
import { coverDepth } from './other/coverDepth';
import { powerWheel } from './other/powerWheel';
import { maxLength, maxLoad, voltageDrop } from './voltage-drop/dropTools';
import { impedance } from './voltage-drop/impedance';
import { wireForDrop } from './voltage-drop/wireForDrop';

// Behind functions, so that inline requires load only the tool that is opened.
const TOOLS = new Map<string, () => Tool>([
  ['gec', () => gec],
  ['egc', () => egc],
  ['egc-shared', () => egcShared],
  ['gec-taps', () => gecTaps],
  ['gec-dc', () => gecDc],
  ['bonding-jumper', () => bondingJumper],
  ['ampacity', () => ampacity],
  ['wire-size', () => wireSize],
  ['dwelling-service', () => dwellingService],
  ['derating', () => derating],
  ['box-fill', () => boxFill],
  ['box-capacity', () => boxCapacity],
  ['bending-space-cabinet', () => cabinetSpace],
  ['bending-space-gutter', () => gutterSpace],
  ['bending-space-motor', () => motorSpace],
  ['conduit-size', () => conduitSize],
  ['conduit-fill', () => conduitFill],
  ['conduit-max-wires', () => conduitMaxWires],
  ['offset', () => offset],
  ['compound-offset', () => compoundOffset],
  ['parallel-spacing', () => parallelSpacing],
  ['three-bend-saddle', () => saddle],
  ['corner-obstacle', () => corner],
  ['segment-bend', () => segment],
  ['bend-radius', () => bendRadius],
  ['dwelling-standard', () => dwellingStandard],
  ['dwelling-optional', () => dwellingOptional],
  ['dwelling-neutral', () => dwellingNeutral],
  ['multifamily-standard', () => multifamilyStandard],
  ['multifamily-optional', () => multifamilyOptional],
  ['multifamily-neutral', () => multifamilyNeutral],
  ['range-demand', () => rangeDemand],
  ['range-branch', () => rangeBranch],
  ['voltage-drop', () => voltageDrop],
  ['vd-wire-size', () => wireForDrop],
  ['vd-max-length', () => maxLength],
  ['vd-max-load', () => maxLoad],
  ['impedance', () => impedance],
  ['power-wheel', () => powerWheel],
  ['cover-depth', () => coverDepth],
]);

export const findTool = (id: string) => TOOLS.get(id)?.();
