import type { ChoiceField } from '@/types/field';
import { numberIn } from './number';

const squeezed = (text: string) => text.toLowerCase().replace(/\s/g, '');

/** The option that was meant, by its value, its label or the same number written another way. */
export function optionFor({ options }: ChoiceField, raw: unknown) {
  if ((typeof raw !== 'string' && typeof raw !== 'number') || raw === '') return undefined;
  const exact = options.find(({ value }) => value === raw);
  if (exact) return exact;
  const [typed, number] = [squeezed(String(raw)), numberIn(raw, 'plain')];
  return options.find(
    ({ value, label }) =>
      String(value).toLowerCase() === String(raw).trim().toLowerCase() ||
      squeezed(label) === typed ||
      (number !== undefined && numberIn(value, 'plain') === number),
  );
}
