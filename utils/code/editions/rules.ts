/** Where the method differs between editions, named for what it means. */
export type Rules = {
  /** Wire enlarged only to make up for derating does not count as upsized. */
  baselineCountsDerating: boolean;
  /** A load-side bonding jumper follows all of 250.122, not just its table. */
  loadSideJumperUpsizes: boolean;
  /** A dc electrode conductor stops at 3/0 copper or 250 aluminum. */
  dcGecHasMaximum: boolean;
  /** A common electrode conductor may serve the disconnects of a separate building. */
  commonGecOnFeeders: boolean;
  /** Behind a shared riser, the sum of the enclosures' wires can still set the common conductor. */
  commonGecCoversEnclosures: boolean;
  xhhw2ExemptOnRoofs: boolean;
  /** The share of its rating that a dwelling's service wire must carry; null where a table rules. */
  dwellingServiceShare: number | null;
  /** The book may print larger ENT bores than the table shipped here. */
  entBoreUnconfirmed: boolean;
};
