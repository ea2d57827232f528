import type { CoverRow } from '../cover';
import ambientCorrection from '../tables/ambient-correction.2014.json';
import ampacity from '../tables/ampacity.2014.json';
import coverDepth from '../tables/cover-depth.2014.json';
import egc from '../tables/egc.2014.json';
import { cited, COMMON_SECTIONS, commonTables } from './common';
import type { Rules } from './rules';

const rules: Rules = {
  baselineCountsDerating: true,
  loadSideJumperUpsizes: true,
  dcGecHasMaximum: true,
  commonGecOnFeeders: true,
  commonGecCoversEnclosures: true,
  xhhw2ExemptOnRoofs: true,
  dwellingServiceShare: 0.83,
  entBoreUnconfirmed: true,
};

export const nec2014 = {
  tables: {
    ...commonTables('2014'),
    ambientCorrection: cited('2014', ambientCorrection),
    ampacity: cited('2014', ampacity),
    coverDepth: cited<'2014', CoverRow>('2014', coverDepth),
    egc: cited('2014', egc),
  },
  cite: {
    ...COMMON_SECTIONS,
    dropAdvice: '210.19(A) and 215.2(A), informational notes',
    derivedElectrode: '250.30(A)(4)',
    derivedGec: '250.30(A)(5)',
    derivedCommonGec: '250.30(A)(6)',
    secondRod: '250.53(A)(2)',
    parallel: '310.10(H)',
    countAdjustment: '310.15(B)(3)(a)',
    dwellingService: '310.15(B)(7)',
    trayGround: '392.10(B)(1)(c)',
    jamRatio: 'Chapter 9, Table 1, Informational Note No. 2',
  },
  rules,
};
