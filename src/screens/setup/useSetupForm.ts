import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { SetupForm } from '../../modules/forms/setupForm';
import type { SetupDraft } from '../../modules/logbook/setup';

export const STEPS = ['engine', 'carb', 'weather', 'track'] as const satisfies (keyof SetupForm)[];
export type Step = (typeof STEPS)[number];

export function useSetupForm(): UseFormReturn<SetupForm, unknown, SetupDraft> {
  return useFormContext<SetupForm, unknown, SetupDraft>();
}
