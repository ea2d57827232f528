import type { Inputs } from '@/types/outcome';
import type { Unit } from '@/types/unit';

export type ControlProps<F> = {
  field: F;
  value: unknown;
  unit: Unit;
  isOptional: boolean;
  isInvalid: boolean;
  testID: string;
  /** The answers beside this one, read when needed so that editing them re-renders nothing here. */
  siblings: () => Inputs;
  onChange: (value: unknown) => void;
};
