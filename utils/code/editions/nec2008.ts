import type { CoverRow } from '../cover';
import ambientCorrection from '../tables/ambient-correction.2008.json';
import ampacity from '../tables/ampacity.2008.json';
import coverDepth from '../tables/cover-depth.2008.json';
import egc from '../tables/egc.2008.json';
import { cited, COMMON_SECTIONS, commonTables } from './common';
import type { Rules } from './rules';

const rules: Rules = {
  baselineCountsDerating: false,
  loadSideJumperUpsizes: false,
  dcGecHasMaximum: false,
  commonGecOnFeeders: false,
  commonGecCoversEnclosures: false,
  xhhw2ExemptOnRoofs: false,
  dwellingServiceShare: null,
  entBoreUnconfirmed: false,
};

export const nec2008 = {
  tables: {
    ...commonTables('2008'),
    ambientCorrection: cited('2008', ambientCorrection),
    ampacity: cited('2008', ampacity),
    coverDepth: cited<'2008', CoverRow>('2008', coverDepth),
    egc: cited('2008', egc),
  },
  cite: {
    ...COMMON_SECTIONS,
    dropAdvice: '210.19(A)(1) FPN No. 4, 215.2(A)(3) FPN No. 2',
    derivedElectrode: '250.30(A)(7)',
    derivedGec: '250.30(A)(3)',
    derivedCommonGec: '250.30(A)(4)',
    secondRod: '250.56',
    parallel: '310.4',
    countAdjustment: '310.15(B)(2)(a)',
    dwellingService: '310.15(B)(6)',
    trayGround: '392.3(B)(1)(c)',
    jamRatio: 'Chapter 9, Table 1, FPN No. 2',
  },
  rules,
};
