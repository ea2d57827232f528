import type { Edition } from '@/utils/code/editions/years';
import { matcher } from '@/utils/search';
import catalog from './catalog.json';

export type ToolDef = {
  id: string;
  /** Which shared screen opens it. */
  screen: string;
  group: string;
  title: string;
  subtitle: string;
  editions: string[];
  codeRef: string;
  /** Trade words and further sections that search should find it by. */
  keywords: string;
  /** Tools of one family share a draft, and `mode` names each in the selector between them. */
  family?: string;
  mode?: string;
};

export const CATALOG: readonly ToolDef[] = catalog;
export const NOT_IN_EDITION = 'Not available for this edition';

export const findToolDef = (id: string, screen = 'tool') =>
  CATALOG.find((def) => def.id === id && def.screen === screen);

export const supports = (def: ToolDef, edition: string): edition is Edition =>
  def.editions.includes(edition);

export const pathOf = ({ screen, id }: ToolDef) => `/${screen}/${id}`;

/** What the list shows at the end of its row. */
export const asideOf = ({ screen, codeRef }: ToolDef) =>
  screen === 'reference' ? 'Reference' : codeRef;

export const siblingsOf = ({ family }: ToolDef) =>
  family ? CATALOG.filter((def) => def.family === family) : [];

/** The groups with a tool that matches, in catalog order. */
export function searchCatalog(query: string, limit = Infinity) {
  const matches = matcher(query);
  const found = CATALOG.filter((def) =>
    matches(
      `${def.group} ${def.title} ${def.subtitle} ${def.codeRef} ${def.keywords} ${asideOf(def)}`,
    ),
  ).slice(0, limit);
  return [...new Set(found.map((def) => def.group))].map((group) => ({
    group,
    tools: found.filter((def) => def.group === group),
  }));
}
