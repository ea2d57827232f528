import bareWireArea from '../tables/bare-wire-area.json';
import bendRadius from '../tables/bend-radius.json';
import bendingSpaceA from '../tables/bending-space-a.json';
import bendingSpaceB from '../tables/bending-space-b.json';
import bendingSpaceMotor from '../tables/bending-space-motor.json';
import bondingJumper from '../tables/bonding-jumper.json';
import boxFillAllowance from '../tables/box-fill-allowance.json';
import boxes from '../tables/boxes.json';
import compactWireArea from '../tables/compact-wire-area.json';
import conductorProperties from '../tables/conductor-properties.json';
import conduit from '../tables/conduit.json';
import cookingDemand from '../tables/cooking-demand.json';
import countAdjustment from '../tables/count-adjustment.json';
import dryerDemand from '../tables/dryer-demand.json';
import dwellingService from '../tables/dwelling-service.json';
import gec from '../tables/gec.json';
import impedance from '../tables/impedance.json';
import lightingDemand from '../tables/lighting-demand.json';
import multifamilyDemand from '../tables/multifamily-demand.json';
import overcurrentRatings from '../tables/overcurrent-ratings.json';
import rooftopAdder from '../tables/rooftop-adder.json';
import smallConductorLimit from '../tables/small-conductor-limit.json';
import wireArea from '../tables/wire-area.json';
import type { Edition } from './years';

/** A table as one edition cites it. Does not compile if the file lacks that edition's citation. */
export const cited = <Year extends Edition, Row>(
  year: Year,
  table: { citation: NoInfer<Record<Year, string>>; rows: Row[] },
) => ({ citation: table.citation[year], rows: table.rows });

/** The tables whose figures are the same in 2008 and 2014. */
export const commonTables = (year: '2008' | '2014') => ({
  bareWireArea: cited(year, bareWireArea),
  bendRadius: cited(year, bendRadius),
  bendingSpaceA: cited(year, bendingSpaceA),
  bendingSpaceB: cited(year, bendingSpaceB),
  bendingSpaceMotor: cited(year, bendingSpaceMotor),
  bondingJumper: cited(year, bondingJumper),
  boxFillAllowance: cited(year, boxFillAllowance),
  boxes: cited(year, boxes),
  compactWireArea: cited(year, compactWireArea),
  conductorProperties: cited(year, conductorProperties),
  conduit: cited(year, conduit),
  cookingDemand: cited(year, cookingDemand),
  countAdjustment: cited(year, countAdjustment),
  dryerDemand: cited(year, dryerDemand),
  dwellingService: cited(year, dwellingService),
  gec: cited(year, gec),
  impedance: cited(year, impedance),
  lightingDemand: cited(year, lightingDemand),
  multifamilyDemand: cited(year, multifamilyDemand),
  overcurrentRatings: cited(year, overcurrentRatings),
  rooftopAdder: cited(year, rooftopAdder),
  smallConductorLimit: cited(year, smallConductorLimit),
  wireArea: cited(year, wireArea),
});

/** The sections that have the same number in 2008 and 2014. */
export const COMMON_SECTIONS = {
  makersInstructions: '110.3(B)',
  terminations: '110.14(C)',
  multiOutletRatings: '210.3',
  continuousLoad: '210.19(A)(1), 215.2(A)(1)',
  rangeCircuit: '210.19(A)(3)',
  continuousDevice: '210.20(A), 215.3',
  laundryCircuit: '210.52(F)',
  continuousFeeder: '215.2(A)(1), 230.42(A)',
  standardMethod: 'Article 220, Part III',
  roundingAmps: '220.5(B)',
  generalLoad: '220.12, 220.52',
  otherLoads: '220.14',
  largestMotor: '220.50, 430.24',
  seasonalLoad: '220.51, 220.60',
  fastenedAppliances: '220.53',
  dryers: '220.54',
  cooking: '220.55',
  cookingBranch: 'Table 220.55, Note 4',
  neutralLoad: '220.61',
  neutralCooking: '220.61(B)(1)',
  neutralOver200: '220.61(B)(2)',
  neutralUnreduced: '220.61(C)',
  heavierLeg: 'Annex D, Example D1(b)',
  optionalMethod: '220.82',
  optionalGeneral: '220.82(B)',
  optionalHeatCool: '220.82(C)',
  multifamilyConditions: '220.84(A)',
  multifamilyCooking: '220.84(A)(2), Exception',
  multifamilyConnected: '220.84(C)',
  dwellingMinimumService: '230.79(C)',
  otherMinimumService: '230.79(D)',
  conductorProtection: '240.4',
  nextSizeUp: '240.4(B)',
  faultPath: '250.4(A)(5), 250.118',
  serviceNeutral: '250.24(C)',
  mainJumper: '250.28(D)',
  systemJumper: '250.30(A)(1)',
  buildingNeutral: '250.32(B)',
  buildingGec: '250.32(E)',
  electrodeJumper: '250.53(C)',
  waterSupplement: '250.53(D)(2)',
  aluminumAtEarth: '250.64(A)',
  aluminumLimits: '250.64(A), 250.120(B)',
  gecProtection: '250.64(B)',
  commonGec: '250.64(D)(1)',
  ferrousRaceway: '250.64(E)',
  electrodeChain: '250.64(F)',
  serviceGec: '250.66',
  gecAssumedWire: 'Table 250.66, Note 2',
  rodLimit: '250.66(A)',
  concreteLimit: '250.66(B)',
  ringLimit: '250.66(C)',
  supplySideJumper: '250.102(C)',
  loadSideJumper: '250.102(D)',
  waterPipeBond: '250.104(A)(1)',
  waterOccupancyBond: '250.104(A)(2)',
  otherPipingBond: '250.104(B)',
  steelBond: '250.104(C)',
  egcCeiling: '250.122(A)',
  egcUpsizing: '250.122(B)',
  egcShared: '250.122(C)',
  egcInstantaneous: '250.122(D)(2)',
  egcCord: '250.122(E)',
  egcParallel: '250.122(F)',
  dcGec: '250.166',
  dcElectrodeLimit: '250.166(C)-(E)',
  dcJumper: '250.168',
  coverUnderBuilding: '300.5(C)',
  coverMeasured: 'Table 300.5, Note 1',
  coverShallower: 'Table 300.5, Note 4',
  coverHighVoltage: '300.50',
  derating: '310.15(B)',
  cabinetSideWall: '312.6(B)(1)',
  cabinetOppositeWall: '312.6(B)(2)',
  boxVolume: '314.16(A)',
  boxFill: '314.16(B)',
  boxConductors: '314.16(B)(1)',
  boxClamps: '314.16(B)(2)',
  boxSupports: '314.16(B)(3)',
  boxDevices: '314.16(B)(4)',
  boxGrounds: '314.16(B)(5)',
  nmAt60C: '334.80, 110.14(C)',
  threeEighths: '356.20(A)',
  totalBends: '344.26, 358.26',
  emtBends: '358.24',
  gutterFill: '366.22, 376.22',
  gutterBends: '366.58(A), 376.23(A)',
  gutterPulls: '366.58(B), 376.23(B), 314.28(A)',
  applianceCircuit: '422.10(A)',
  fillLimit: 'Chapter 9, Table 1',
  fillNipple: 'Chapter 9, Note 4',
  fillRounding: 'Chapter 9, Note 7',
  fillCable: 'Chapter 9, Notes 5 and 9',
  effectiveZ: 'Chapter 9, Table 9, Note 2',
};
